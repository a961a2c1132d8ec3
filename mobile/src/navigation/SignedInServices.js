import { useLanguageSync } from '../queries/session/useLanguageSync.js';
import { BackgroundSync } from '../queries/tournament/BackgroundSync.js';

/** What runs beside the screens for as long as a user is signed in. */
export function SignedInServices() {
  useLanguageSync();
  return <BackgroundSync />;
}
