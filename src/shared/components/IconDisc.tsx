import { Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, stylesHook } from '@/core/theme';

import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  emoji?: string | null;
  color?: string;
  style?: StyleProp<ViewStyle>;
};

export function IconDisc({ icon, emoji, color, style }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, style]}>
      {emoji ? (
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} color={color} />
      )}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.fill,
  },
  emoji: { fontSize: 20, color: colors.text },
}));
