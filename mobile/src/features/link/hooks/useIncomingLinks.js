import { findLinkToken } from '@cupside/domain';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { logError } from '../../../adapters/logError.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';

/** Saves each deep link as the pending link. Its caller must stay mounted, or the initial URL is read again. */
export function useIncomingLinks() {
  const { deepLinks } = useAdapters();
  const { savePendingLink } = usePendingLink();
  const handleUrl = useEffectEvent((url) => {
    const token = url && findLinkToken(url);
    if (token) savePendingLink(token);
  });

  useEffect(() => {
    deepLinks.getInitialUrl().then((url) => handleUrl(url), logError);
    return deepLinks.subscribe((url) => handleUrl(url));
  }, [deepLinks]);
}
