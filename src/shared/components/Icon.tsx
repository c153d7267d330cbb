import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { useWording } from '@/core/i18n/wording';
import { usePalette } from '@/core/theme';

export type IconName = IoniconsIconName;

const MIRRORED: Partial<Record<IconName, IconName>> = {
  'chevron-forward': 'chevron-back',
  'arrow-back': 'arrow-forward',
};

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 20, color }: Props) {
  const colors = usePalette();
  const { direction } = useWording();
  const glyph = direction === 'rtl' ? (MIRRORED[name] ?? name) : name;
  return <Ionicons aria-hidden name={glyph} size={size} color={color ?? colors.action} />;
}
