import type { ComponentProps } from 'react';

import { useWording } from '@/core/i18n/wording';
import { IconDisc, Row, type IconName } from '@/shared/components';

import { spotDetail, spotLabel } from '../application/spotLabel';
import type { Spot, SpotKind } from '../domain/spot';

export const KIND_ICONS: Record<SpotKind, IconName> = {
  home: 'home',
  work: 'briefcase',
  favourite: 'star',
  recent: 'time-outline',
  found: 'location',
};

type Props = Omit<ComponentProps<typeof Row>, 'title'> & { spot: Spot; showsLastTrip?: boolean };

export function SpotRow({ spot, showsLastTrip, ...row }: Props) {
  const { t, clockFace, dotted, isolated } = useWording();
  const lastTrip = showsLastTrip && spot.lastTrip;
  const arrival = lastTrip ? t('picker.arriveBy', { time: clockFace(lastTrip.time) }) : '';
  const address = spotDetail(spot);
  const detail = arrival && address ? dotted(arrival, isolated(address)) : arrival || address;
  const disc = <IconDisc icon={KIND_ICONS[spot.kind]} emoji={spot.icon} />;
  return <Row title={spotLabel(spot, t)} detail={detail} leading={disc} {...row} />;
}
