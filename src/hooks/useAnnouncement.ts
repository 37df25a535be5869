import { useEffect } from 'react';

import { announceMessage } from '../platform/announceMessage';

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}
