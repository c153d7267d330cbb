import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { latitude, longitude } from '@/core/storage/fields';

import { spotSchema } from '../data/placesFormat';
import type { Spot } from '../domain/spot';

const TRIP_ENDS = ['destination', 'origin'] as const;

export type TripEnd = (typeof TRIP_ENDS)[number];

/** A found spot has no id yet, so it travels in a parameter as JSON. */
export function spotParam(spot: Spot): string {
  // The router decodes a parameter more than once, which would turn "%20" in a name into a space.
  return JSON.stringify(spot).replace(/%/g, '\\u0025');
}

const spotFromParam = z.string().transform((text, context) => {
  try {
    return spotSchema((part) => part).parse(JSON.parse(text));
  } catch (error) {
    context.addIssue(String(error));
    return z.NEVER;
  }
});

const pickParams = z.object({
  target: z.enum([...TRIP_ENDS, 'home', 'work', 'add', 'move']),
  /** After Home or Work is set, it also becomes this end of the trip. */
  andUseAs: z.enum(TRIP_ENDS).optional(),
  /** Where the place being moved is now. */
  lat: z.coerce.number().pipe(latitude).optional(),
  lon: z.coerce.number().pipe(longitude).optional(),
  /** The picker is under the pin map, and closes with it. */
  over: z.literal('picker').optional(),
});

const editorParams = z.object({
  id: z.string().optional(),
  /** A new place, or a new location for the one being edited. */
  spot: spotFromParam.optional(),
});

export type PickParams = z.infer<typeof pickParams>;

/** Undefined for a link that does not say what is being picked. */
export function usePickParams(): PickParams | undefined {
  return pickParams.safeParse(useLocalSearchParams()).data;
}

export function useEditorParams(): z.infer<typeof editorParams> {
  return editorParams.safeParse(useLocalSearchParams()).data ?? {};
}

export function isTripEnd(target: PickParams['target']): target is TripEnd {
  return target === 'destination' || target === 'origin';
}

export function openPicker(params: PickParams): void {
  router.navigate({ pathname: '/picker', params });
}

export function openPinMap(params: PickParams): void {
  router.navigate({ pathname: '/pin', params });
}

export function openEditor(params: z.input<typeof editorParams>): void {
  router.navigate({ pathname: '/place', params });
}
