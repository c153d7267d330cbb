import { useEffect } from 'react';

import { useServices } from './services';

/** Has VoiceOver speak a message when it appears. On iOS, the `alert` role alone says nothing. */
export function useAnnouncement(message: string | null): void {
  const { system } = useServices();
  useEffect(() => {
    if (message) system.announce(message);
  }, [message, system]);
}
