import { View, type ViewProps } from 'react-native';

import { useWording } from '@/core/i18n/wording';

/**
 * Flips its contents as soon as the language changes; `I18nManager` waits for the next launch.
 * The root, each sheet and each dialog need their own.
 */
export function DirectionView({ style, ...view }: ViewProps) {
  const { direction } = useWording();
  return <View {...view} style={[{ direction }, style]} />;
}
