import { View, type ViewProps } from 'react-native';

import { corner, FLOATING_SHADOW, space, stylesHook } from '@/core/theme';

/** A panel whose rounded top lies over the foot of the view before it. */
export function Sheet({ style, ...view }: ViewProps) {
  return <View {...view} style={[useStyles().sheet, style]} />;
}

const useStyles = stylesHook((colors) => ({
  sheet: {
    marginTop: -corner.sheet,
    paddingTop: space.lg,
    borderTopStartRadius: corner.sheet,
    borderTopEndRadius: corner.sheet,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
}));
