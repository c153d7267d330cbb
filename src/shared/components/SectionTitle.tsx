import { StyleSheet } from 'react-native';

import { space } from '@/core/theme';

import { AppText } from './AppText';

/** A quiet one suits a sheet that already has a title of its own. */
export function SectionTitle({ quiet, children }: { quiet?: boolean; children: string }) {
  return (
    <AppText
      role="heading"
      bold
      quiet={quiet}
      variant={quiet ? 'small' : 'body'}
      style={quiet ? styles.quiet : styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.sm },
  quiet: { paddingVertical: space.xs },
});
