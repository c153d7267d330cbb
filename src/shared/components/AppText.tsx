import { StyleSheet, Text, type TextProps } from 'react-native';

import { FIGURE_FONT, usePalette } from '@/core/theme';

type Props = TextProps & {
  variant?: keyof typeof variants;
  color?: string;
  bold?: boolean;
  quiet?: boolean;
  /** React Native swaps left and right in a right-to-left layout. */
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color,
  bold,
  quiet,
  align = 'left',
  style,
  ...text
}: Props) {
  const colors = usePalette();
  const ink = color ?? (quiet ? colors.secondary : colors.text);
  return (
    <Text
      {...text}
      style={[variants[variant], bold && styles.bold, { color: ink, textAlign: align }, style]}
    />
  );
}

const variants = StyleSheet.create({
  caption: { fontSize: 12 },
  small: { fontSize: 14 },
  body: { fontSize: 16 },
  heading: { fontSize: 20, fontWeight: '700' },
  title: { fontSize: 24, fontWeight: '700' },
  figure: { fontSize: 20, fontFamily: FIGURE_FONT, fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({ bold: { fontWeight: '600' } });
