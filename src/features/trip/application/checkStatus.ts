import type { RouteFailure } from '@/core/services/routeService';

/** How the latest request for a drive time is going. */
export type CheckStatus = { isChecking: boolean; failure: RouteFailure | null };

export const NOT_CHECKING: CheckStatus = { isChecking: false, failure: null };
