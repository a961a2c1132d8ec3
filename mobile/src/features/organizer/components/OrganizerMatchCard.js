import { MatchCard } from '../../../components/football/MatchCard.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';

/** `data` is that of `useOrganizerQuery`. */
export function OrganizerMatchCard({ match, data, onPress }) {
  return (
    <MatchCard
      match={match}
      title={formatMatchName(match, data.matches)}
      {...getMatchSides(match, data)}
      venue={data.venuesById.get(match.venueId)}
      onPress={onPress}
    />
  );
}
