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

type Props = Omit<ComponentProps<typeof Row>, 'title'> & { spot: Spot };

export function SpotRow({ spot, ...row }: Props) {
  const { t } = useWording();
  const disc = <IconDisc icon={KIND_ICONS[spot.kind]} emoji={spot.icon} />;
  return <Row title={spotLabel(spot, t)} detail={spotDetail(spot)} leading={disc} {...row} />;
}
