import { View, type ViewProps } from 'react-native';

import { corner, space, stylesHook } from '@/core/theme';

export function Card({ style, ...view }: ViewProps) {
  return <View {...view} style={[useStyles().card, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = stylesHook((colors) => ({
  card: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
