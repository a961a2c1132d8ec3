import { listScorers } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { formatPlayerName } from '../../i18n/matchNames.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';

function ScorerList({ timeline, side, rosterById }) {
  const { t } = useTranslation();

  function formatScorerName({ playerId, isOwnGoal }) {
    if (!playerId) return t(isOwnGoal ? 'football.event.ownGoal' : 'football.event.goal');
    const name = formatPlayerName(rosterById.get(playerId));
    return isOwnGoal ? t('tournament.match.ownGoalScorer', { name }) : name;
  }

  function formatMinutes(minutes) {
    if (!minutes.includes(null)) return minutes.map((minute) => t('football.minute', { minute })).join(', ');
    return minutes.length > 1 ? `×${minutes.length}` : '';
  }

  return (
    <Column gap="xs" isFlexible>
      {listScorers({ timeline, side }).map((scorer) => (
        <Text key={scorer.key} variant="detail" align={side === 'home' ? 'right' : 'left'} maxFontSizeMultiplier={1.4}>
          {formatScorerName(scorer)}{' '}
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatMinutes(scorer.minutes)}
          </Text>
        </Text>
      ))}
    </Column>
  );
}

/** Each side's scorers with their minutes. `timeline` comes from `buildTimeline`. */
export function MatchScorers({ timeline, rosterById }) {
  if (!timeline.some((event) => event.type === 'goal')) return null;
  return (
    <Row gap="md" align="flex-start">
      <ScorerList side="home" timeline={timeline} rosterById={rosterById} />
      <Icon name="soccer" size={17} color="textSecondary" />
      <ScorerList side="away" timeline={timeline} rosterById={rosterById} />
    </Row>
  );
}
