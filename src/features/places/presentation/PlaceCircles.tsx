import { ScrollView } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space, stylesHook, TOUCH_SIZE, useIsTextLarge, usePalette } from '@/core/theme';
import { AppText, IconDisc, Tappable, type IconName } from '@/shared/components';

import { openPicker } from '../application/placeRoutes';
import { usePlaceList } from '../application/placesStore';
import { spotLabel } from '../application/spotLabel';
import { ofKind } from '../domain/placeList';
import type { Place } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

// The rest are in the picker, so that a long list costs nothing at launch.
const FAVOURITES_SHOWN = 12;

/** Home, Work and the favourites used last, each one tap away. */
export function PlaceCircles({ onPick }: { onPick(place: Place): void }) {
  const styles = useStyles();
  const { t } = useWording();
  const places = usePlaceList();
  const favourites = ofKind(places, 'favourite')
    .sort((a, b) => b.lastUsedAt.getTime() - a.lastUsedAt.getTime())
    .slice(0, FAVOURITES_SHOWN);

  const savedCircle = (place: Place) => (
    <Circle
      key={place.id}
      look="saved"
      icon={KIND_ICONS[place.kind]}
      emoji={place.icon}
      label={spotLabel(place, t)}
      onPress={() => onPick(place)}
    />
  );

  function fixedCircle(kind: 'home' | 'work') {
    const [place] = ofKind(places, kind);
    if (place) return savedCircle(place);
    return (
      <Circle
        look="unset"
        icon={KIND_ICONS[kind]}
        label={t(`kind.${kind}`)}
        spoken={t(`picker.title.${kind}`)}
        onPress={() => openPicker({ target: kind, andUseAs: 'destination' })}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.circles}
    >
      {fixedCircle('home')}
      {fixedCircle('work')}
      {favourites.map(savedCircle)}
      <Circle
        look="add"
        icon="add"
        label={t('common.add')}
        spoken={t('picker.title.add')}
        onPress={() => openPicker({ target: 'add' })}
      />
    </ScrollView>
  );
}

type CircleProps = {
  look: 'saved' | 'unset' | 'add';
  icon: IconName;
  emoji?: string | null;
  label: string;
  spoken?: string;
  onPress(): void;
};

function Circle({ look, icon, emoji, label, spoken = label, onPress }: CircleProps) {
  const styles = useStyles();
  const colors = usePalette();
  const isTextLarge = useIsTextLarge();
  return (
    <Tappable
      aria-label={spoken}
      onPress={onPress}
      style={[styles.circle, isTextLarge && styles.wide]}
    >
      <IconDisc
        icon={icon}
        emoji={emoji}
        color={look === 'unset' ? colors.outline : colors.action}
        style={[styles.disc, styles[look]]}
      />
      <AppText variant="caption" bold quiet={look === 'unset'} align="center" numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = stylesHook((colors) => ({
  circles: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.md },
  circle: { minWidth: 68, maxWidth: 96, alignItems: 'center', gap: space.xs },
  wide: { maxWidth: 220, paddingHorizontal: space.xs },
  disc: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  saved: { backgroundColor: colors.cautionTint },
  unset: { backgroundColor: colors.fill },
  add: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: 'transparent',
  },
}));
