import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, useIsTextLarge } from '@/core/theme';

/** A row that becomes a column when the text is large. */
export function SideBySide({ style, ...view }: ViewProps) {
  return <View {...view} style={[useIsTextLarge() ? styles.column : styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  column: { gap: space.sm },
});
