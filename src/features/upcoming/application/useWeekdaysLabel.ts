import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { weekFrom } from '@/core/time';

/** "Mon–Fri" for a run of days, and otherwise a list. Null for no days. */
export function useWeekdaysLabel(weekdays: number[]): string | null {
  const { t, day } = useWording();
  const { locale } = useServices();
  if (weekdays.length === 0) return null;
  if (weekdays.length === 7) return t('day.everyDay');

  const week = weekFrom(locale.firstWeekday());
  const isChosen = week.map((date) => weekdays.includes(date.getDay()));
  const names = week.filter((_date, index) => isChosen[index]).map((date) => day(date, 'weekday'));
  const isRun = isChosen.lastIndexOf(true) - isChosen.indexOf(true) + 1 === names.length;
  return isRun && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
