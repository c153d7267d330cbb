import { Image, StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/core/identity';
import { brand, corner, space } from '@/core/theme';

import { AppText } from './AppText';

export function Wordmark() {
  return (
    <View style={styles.pill}>
      <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />
      <AppText variant="figure" color={brand.text} allowFontScaling={false} style={styles.name}>
        {APP_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderRadius: corner.round,
    backgroundColor: brand.ground,
  },
  mark: { width: 26, height: 26 },
  name: { fontSize: 18 },
});
