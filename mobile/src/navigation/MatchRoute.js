import { BellButton } from '../features/notification/components/BellButton.js';
import { MatchScreen } from '../features/tournament/screens/MatchScreen.js';

export function MatchRoute(props) {
  const { tournamentId } = props.route.params;
  return <MatchScreen {...props} headerActions={<BellButton tournamentId={tournamentId} variant="onImage" />} />;
}
