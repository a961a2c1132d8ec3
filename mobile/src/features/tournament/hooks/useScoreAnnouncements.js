import { findScoringSide } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../../i18n/i18n.js';

function describeChange(previousMatch, match, teamsById) {
  const { homeScore, awayScore } = match;
  const [homeName, awayName] = [match.homeTeamId, match.awayTeamId].map((teamId) => teamsById.get(teamId)?.name);
  const values = { homeName, awayName, homeScore, awayScore };
  const scoreLine = i18n.t('football.scoreLine', values);
  const scoringSide = findScoringSide(previousMatch, match);

  if (scoringSide)
    return i18n.t('tournament.match.goalAnnouncement', { ...values, teamName: values[`${scoringSide}Name`] });
  if (match.status === 'finished') return i18n.t('tournament.match.fullTime', { score: scoreLine });
  const isScoreChanged = homeScore !== previousMatch.homeScore || awayScore !== previousMatch.awayScore;
  return match.status === 'live' && isScoreChanged ? scoreLine : null;
}

/** While the screen is focused, tells a screen reader of each goal, correction and full time in the live `matches`. */
export function useScoreAnnouncements({ matches = [], teamsById } = {}) {
  const navigation = useNavigation();
  const liveMatchesRef = useRef([]);

  useEffect(() => {
    const announcements = liveMatchesRef.current
      .map((previousMatch) => {
        const match = matches.find(({ id }) => id === previousMatch.id);
        return match && describeChange(previousMatch, match, teamsById);
      })
      .filter(Boolean);
    liveMatchesRef.current = matches.filter((match) => match.status === 'live');
    if (announcements.length > 0 && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(announcements.join('. '));
    }
  }, [navigation, matches, teamsById]);
}
