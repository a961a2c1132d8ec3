import { listScorers } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPlayerName } from '../../i18n/matchNames.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { NameText } from './NameText.js';

function ScorerList({ timeline, side, rosterById }) {
  const { t } = useTranslation();

  const align = side === 'home' ? 'right' : 'left';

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
        <Row key={scorer.key} gap="xs" align="flex-end" justify={side === 'home' ? 'flex-end' : 'flex-start'}>
          <NameText name={formatScorerName(scorer)} variant="detail" align={align} style={styles.name} />
          <Text variant="detail" color="textSecondary" align={align} maxFontSizeMultiplier={1.4} style={styles.minutes}>
            {formatMinutes(scorer.minutes)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** Each side's scorers with their minutes. `timeline` comes from `buildTimeline`. */
export function MatchScorers({ timeline, rosterById }) {
  // Goals with neither a scorer nor a minute add nothing to the score.
  if (!timeline.some((event) => event.type === 'goal' && (event.playerId || event.minute !== null))) return null;
  return (
    <Row gap="md" align="flex-start">
      <ScorerList side="home" timeline={timeline} rosterById={rosterById} />
      <Icon name="soccer" size={17} color="textSecondary" />
      <ScorerList side="away" timeline={timeline} rosterById={rosterById} />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, minutes: { maxWidth: '50%' } });
