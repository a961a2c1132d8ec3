import { useEffect, useRef, useState } from 'react';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { RedemptionContext } from '../hooks/useShowRedemption.js';
import { RedemptionSheet } from './RedemptionSheet.js';

/** Opens the pending link once a user is signed in, and again when the connection returns. */
function useOpenPendingLink({ navigation, isSignedIn, pendingLink }) {
  const isOnline = useIsOnline();
  const openedLinkRef = useRef(null);
  useEffect(() => {
    if (!isSignedIn || !pendingLink) return;
    if (isOnline || openedLinkRef.current !== pendingLink) navigation.navigate('RedeemLink', pendingLink);
    openedLinkRef.current = pendingLink;
  }, [navigation, isSignedIn, pendingLink, isOnline]);
}

/** Wraps the navigator, so that a redemption's result can appear over the tournament that it opened. */
export function LinkProvider({ navigation, children }) {
  const isSignedIn = useSession().status === 'signedIn';
  const [redemption, setRedemption] = useState(null);
  const { pendingLink } = usePendingLink();
  useOpenPendingLink({ navigation, isSignedIn, pendingLink });
  if (redemption && (!isSignedIn || pendingLink)) setRedemption(null);

  return (
    <RedemptionContext value={setRedemption}>
      {children}
      {isSignedIn && redemption && (
        <RedemptionSheet redemption={redemption} navigation={navigation} onChange={setRedemption} />
      )}
    </RedemptionContext>
  );
}
