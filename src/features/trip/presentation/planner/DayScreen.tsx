import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';
import { isSameDay, MINUTE_MS, startOfDay, timeOfDay, weekFrom } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { AppText, Button, ChoiceList, Page, SectionTitle, Tappable } from '@/shared/components';

import { shownDraft, usePlanner } from '../../application/plannerStore';
import { arrivalFor, type Draft } from '../../domain/draft';

const DAYS_AHEAD = 30;

export function DayScreen() {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const draft = usePlanner(shownDraft);
  if (!draft) return <Redirect href="/" />;

  return (
    <Page kind="sheet" title={t('day.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle quiet>{t('day.everyWeek')}</SectionTitle>
        <Weekdays draft={draft} />
        <SectionTitle quiet>{t('day.once')}</SectionTitle>
        <Dates draft={draft} />
      </ScrollView>
      <View style={[styles.foot, { paddingBottom: Math.max(bottom, space.md) }]}>
        <Button label={t('common.done')} onPress={router.back} />
      </View>
    </Page>
  );
}

function Weekdays({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const colors = usePalette();
  const { day } = useWording();
  const { locale } = useServices();
  const setDays = usePlanner((planner) => planner.setDays);

  const chosen = draft.weekdays;
  // Unticking the last weekday goes back to the date that the sheet opened on.
  const [firstDay] = useState(draft.day);

  return (
    <View style={styles.weekdays}>
      {weekFrom(locale.firstWeekday()).map((date) => {
        const weekday = date.getDay();
        const isChosen = chosen.includes(weekday);
        const weekdays = isChosen
          ? chosen.filter((other) => other !== weekday)
          : [...chosen, weekday];
        return (
          <Tappable
            key={weekday}
            role="checkbox"
            aria-label={day(date, 'fullWeekday')}
            aria-checked={isChosen}
            hitSlop={2}
            onPress={() => setDays({ day: weekdays.length > 0 ? null : firstDay, weekdays })}
            style={[styles.weekday, isChosen && styles.chosen]}
          >
            <AppText variant="caption" bold color={isChosen ? colors.onAction : colors.action}>
              {day(date, 'weekday')}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

function Dates({ draft }: { draft: Draft }) {
  const colors = usePalette();
  const { dayFromNow } = useWording();
  const setDays = usePlanner((planner) => planner.setDays);
  const now = useTickingClock(MINUTE_MS);
  const time = timeOfDay(draft.arriveAt);
  const arriveAt = arrivalFor(time, draft, now);
  const hasPassedToday = !isSameDay(arrivalFor(time, { day: null, weekdays: [] }, now), now);

  const choices = Array.from({ length: DAYS_AHEAD + 1 }, (_, daysLater) => {
    const day = startOfDay(now, daysLater);
    const disabled = daysLater === 0 && hasPassedToday;
    return {
      title: dayFromNow(day, now, 'fullDate'),
      titleColor: disabled ? colors.outline : undefined,
      disabled,
      isChosen: draft.weekdays.length === 0 && isSameDay(day, arriveAt),
      onPress: () => setDays({ day, weekdays: [] }),
    };
  });
  return <ChoiceList choices={choices} />;
}

const useStyles = stylesHook((colors) => ({
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  weekday: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corner.round,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  foot: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
