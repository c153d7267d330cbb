import { createI18n } from '@/core/i18n/createI18n';
import { createWording } from '@/core/i18n/wording';

export function wordingIn(language, uses24HourClock = true) {
  return createWording(createI18n().getFixedT(language), language, uses24HourClock);
}
