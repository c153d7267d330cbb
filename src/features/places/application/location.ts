import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useEffect } from 'react';

import { STEP_LIMIT_MS } from '@/core/attempt';
import { useServices } from '@/core/services';
import type { Locator } from '@/core/services/device';
import { SECOND_MS } from '@/core/time';

import type { Fix } from '../domain/fix';

const LOCATION_KEY = ['location'];
const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const LOCATE_EVERY_MS = 30 * SECOND_MS;

async function readFix(locator: Locator): Promise<Fix> {
  if ((await locator.permission()) !== 'granted') return { status: 'notAllowed', point: null };
  return { status: 'found', point: await locator.position() };
}

/** Never prompts. Rejects if there is no fix in 10 s. */
export function locate(locator: Locator): Promise<Fix> {
  return pTimeout(readFix(locator), { milliseconds: FIX_TIMEOUT_MS });
}

/** The driver may be anywhere by the time that they open the app again. */
export function expireLocation(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: LOCATION_KEY });
  queryClient.setQueryData<Fix>(LOCATION_KEY, (fix) => fix && { ...fix, status: 'locating' });
}

/** Prompts if iOS has not asked yet, and then reads the location again. */
export function useLocationRequest() {
  const { locator } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ['ask for location'],
    async mutationFn() {
      const permission = await pTimeout(locator.permission(), { milliseconds: STEP_LIMIT_MS });
      if (permission !== 'undetermined') return permission;
      const answer = await locator.requestPermission();
      await queryClient.cancelQueries({ queryKey: LOCATION_KEY });
      void queryClient.resetQueries({ queryKey: LOCATION_KEY });
      return answer;
    },
  });
}

/** Follows the driver while the screen is visible. With `asks`, it prompts once for permission. */
export function useLocation({ isVisible, asks }: { isVisible: boolean; asks: boolean }): Fix {
  const { locator } = useServices();
  const { mutate: ask, isIdle, isPending } = useLocationRequest();
  const isAsking = asks && (isIdle || isPending);
  const {
    data: fix,
    dataUpdatedAt,
    errorUpdatedAt,
  } = useQuery({
    queryKey: LOCATION_KEY,
    queryFn: () => locate(locator),
    refetchInterval: LOCATE_EVERY_MS,
    subscribed: isVisible,
  });

  useEffect(() => {
    if (asks) ask();
  }, [asks, ask]);

  // One missed fix, say in a lift, does not undo the one before it.
  if (fix?.status === 'found') return fix;
  // `isError` would clear during each new attempt.
  if (errorUpdatedAt > dataUpdatedAt) return { status: 'unavailable', point: null };
  return !fix || isAsking ? { status: 'locating', point: fix?.point ?? null } : fix;
}
