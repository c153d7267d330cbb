import { useMemo } from 'react';

import type { Point } from '@/core/geo';
import { useServices } from '@/core/services';

import { openingFrame } from '../domain/openingFrame';

export function useOpeningFrame(centre: Point | null): Point[] {
  const { locale } = useServices();
  return useMemo(() => openingFrame(centre, locale.regionCode()), [centre, locale]);
}
