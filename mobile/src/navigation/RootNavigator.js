import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NotificationService } from '../features/notification/components/NotificationService.js';
import { RefusalNotice } from '../features/sync/components/RefusalNotice.js';
import { useSession } from '../queries/session/SessionContext.js';
import { routes } from './routes/index.js';
import { SignedInServices } from './SignedInServices.js';
import { TournamentGate } from './TournamentGate.js';

const Stack = createNativeStackNavigator();
// By default iOS 26 goes back on a swipe from anywhere, which competes with panning a map or dragging a story.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * A route's `access` is `anyone`, `signedOut`, `unregistered`, `signedIn`, `accountHolder` (signed in or suspended),
 * or, with a `tournamentId` param, `member` or `organizer`.
 */
function isRouteAvailable({ access }, { isSignedIn, isRegistered, hasAccount }) {
  if (access === 'anyone') return true;
  if (access === 'signedOut') return !isSignedIn;
  if (access === 'unregistered') return !isRegistered;
  if (access === 'accountHolder') return hasAccount;
  return isSignedIn;
}

function getLayout(access) {
  if (access !== 'member' && access !== 'organizer') return undefined;
  return function renderGate(props) {
    return <TournamentGate access={access} {...props} />;
  };
}

export function RootNavigator() {
  const { status, user } = useSession();
  const isSignedIn = status === 'signedIn';
  const availableRoutes = routes.filter((route) =>
    isRouteAvailable(route, { isSignedIn, isRegistered: isSignedIn && !user.isGuest, hasAccount: Boolean(user) }),
  );

  return (
    <>
      {isSignedIn && <SignedInServices key={user.id} />}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Group navigationKey={isSignedIn ? user.id : 'signedOut'}>
          {availableRoutes.map(({ name, component, access, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} layout={getLayout(access)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isSignedIn && <RefusalNotice />}
      {isSignedIn && <NotificationService key={`notifications-${user.id}`} />}
    </>
  );
}
