import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'children'> & {
  title: string;
  titleColor?: string;
  detail?: string;
  leading?: ReactNode;
  endIcon?: IconName;
};

export function Row({ title, titleColor, detail, leading, endIcon, style, ...tappable }: Props) {
  return (
    <Tappable
      aria-label={detail ? `${title}, ${detail}` : title}
      {...tappable}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.text}>
        <AppText color={titleColor} style={styles.title}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="small" quiet numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {endIcon && <Icon name={endIcon} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
});
