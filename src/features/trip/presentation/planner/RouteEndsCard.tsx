import { StyleSheet } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space, TOUCH_SIZE, usePalette } from '@/core/theme';
import { openPicker } from '@/features/places/application/placeRoutes';
import { spotLabel } from '@/features/places/application/spotLabel';
import { SpotRow } from '@/features/places/presentation/SpotRow';
import { AppText, Card, Divider, Icon, IconDisc, Tappable } from '@/shared/components';

import type { Draft } from '../../domain/draft';

export function RouteEndsCard({ draft, needsOrigin }: { draft: Draft; needsOrigin: boolean }) {
  const colors = usePalette();
  const { t } = useWording();
  const place = draft.origin ? spotLabel(draft.origin, t) : t('picker.currentLocation');
  const originLabel = t('plan.startingFrom', { place: needsOrigin ? '…' : place });

  return (
    <Card style={styles.card}>
      <SpotRow
        spot={draft.destination}
        endIcon="chevron-forward"
        accessibilityHint={t('plan.changeDestination')}
        onPress={() => openPicker({ target: 'destination' })}
      />
      <Divider />
      <Tappable
        aria-label={originLabel}
        onPress={() => openPicker({ target: 'origin' })}
        style={styles.origin}
      >
        <IconDisc icon="radio-button-on" color={colors.secondary} style={styles.originIcon} />
        <AppText variant="small" quiet numberOfLines={2} style={styles.originLabel}>
          {originLabel}
        </AppText>
        <Icon name="chevron-forward" />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  origin: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  originIcon: { backgroundColor: 'transparent' },
  originLabel: { flex: 1, marginEnd: -space.sm },
});
