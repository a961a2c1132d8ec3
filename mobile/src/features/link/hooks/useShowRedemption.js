import { createContext, useContext } from 'react';

export const RedemptionContext = createContext(null);

/** Returns `showRedemption(redemption)`, which takes the result of `redeemLink` with its `token`. */
export function useShowRedemption() {
  return useContext(RedemptionContext);
}
