import { getWinnerId, hasStarted } from '@cupside/domain';
import { StyleSheet } from 'react-native';
import { hasShootout } from '../../i18n/matchNames.js';
import { Icon } from '../Icon.js';
import { Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';

function getScoreColor({ match, isMuted, isStale }) {
  if (match.status === 'live') return isStale ? 'textSecondary' : 'error';
  return isMuted ? 'textSecondary' : 'text';
}

/** One `side` of a match or bracket card. The loser and an undecided side are muted. */
export function MatchTeamRow({ match, side, team, name, myTeamId, isStale, isCompact }) {
  const winnerId = getWinnerId(match);
  const isMuted = !team || Boolean(winnerId && winnerId !== team.id);
  const maxFontSizeMultiplier = isCompact ? 1.3 : 1.6;
  return (
    <Row gap="sm" style={isCompact ? styles.compactRow : styles.row}>
      <Crest team={team} />
      <Row gap="xs" isFlexible>
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          weight={isMuted ? 400 : 600}
          color={isMuted ? 'textSecondary' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.name}
        >
          {name}
        </Text>
        {Boolean(team) && team.id === myTeamId && <Icon name="star" size={15} color="accentText" />}
      </Row>
      {hasShootout(match) && (
        <Text variant="label" color={isMuted ? 'textSecondary' : 'accentText'} maxFontSizeMultiplier={1.3}>
          ({match[`${side}ShootoutScore`]})
        </Text>
      )}
      {hasStarted(match) && (
        <Text
          variant="numeral"
          size={isCompact ? 20 : 22}
          weight={isMuted ? 500 : 800}
          color={getScoreColor({ match, isMuted, isStale })}
          maxFontSizeMultiplier={1.3}
        >
          {match[`${side}Score`]}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, paddingVertical: 2 },
  compactRow: { minHeight: 34 },
  name: { flexShrink: 1 },
});
