import { useEffect, useRef } from 'react';
import { Header } from '../components/Header.js';
import { QueryState } from '../components/QueryState.js';
import { Screen } from '../components/Screen.js';
import { TournamentPreviewScreen } from '../features/discover/screens/TournamentPreviewScreen.js';
import { isApproved, isOrganizer, useMembershipQuery } from '../queries/tournament/membershipQueries.js';
import { OrganizerSubscriptions } from '../queries/tournament/OrganizerSubscriptions.js';

/** When access ends, every screen of the tournament closes, except its first, which becomes the no-access screen. */
function useCloseOnAccessLoss({ navigation, route, isAllowed, isAlwaysKept }) {
  const wasAllowedRef = useRef(isAllowed);
  useEffect(() => {
    if (wasAllowedRef.current && !isAllowed && !isAlwaysKept) {
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ key }) => key !== route.key);
        return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } };
      });
    }
    wasAllowedRef.current = isAllowed;
  }, [navigation, route.key, isAllowed, isAlwaysKept]);
}

/** Shows `children` to those with `access` (`member` or `organizer`), and the no-access screen to a non-member. */
export function TournamentGate({ access, navigation, route, children }) {
  const { tournamentId } = route.params;
  const query = useMembershipQuery(tournamentId);
  const membership = query.data;
  const isAllowed = access === 'organizer' ? isOrganizer(membership) : isApproved(membership);
  useCloseOnAccessLoss({ navigation, route, isAllowed, isAlwaysKept: route.name === 'Tournament' });

  if (isAllowed) {
    return (
      <>
        {isOrganizer(membership) && <OrganizerSubscriptions tournamentId={tournamentId} />}
        {children}
      </>
    );
  }
  if (membership !== undefined && !isApproved(membership))
    return <TournamentPreviewScreen tournamentId={tournamentId} membership={membership} />;
  const error = membership ? { code: 'organizer-required' } : query.error;
  return (
    <Screen>
      <Header />
      <QueryState query={{ ...query, data: undefined, error }} />
    </Screen>
  );
}
