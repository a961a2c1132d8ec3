import { getWinnerId, hasResult } from '@cupside/domain';
import { StyleSheet } from 'react-native';
import { hasShootout } from '../../i18n/matchNames.js';
import { Icon } from '../Icon.js';
import { Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';
import { NameText } from './NameText.js';
import { ScoreNumeral } from './ScoreNumeral.js';

function getScoreColor({ match, isMuted, isStale }) {
  if (match.status === 'live') return isStale ? 'textSecondary' : 'error';
  return isMuted ? 'textSecondary' : 'text';
}

/** One `side` of a match or bracket card. The loser and an undecided side are muted. */
export function MatchTeamRow({ match, side, team, name, myTeamId, isStale, isCompact, isNarrow }) {
  const winnerId = getWinnerId(match);
  const isMuted = !team || Boolean(winnerId && winnerId !== team.id);
  const score = match[`${side}Score`];
  const scoreProps = {
    variant: 'numeral',
    size: isCompact ? 20 : 22,
    weight: isMuted ? 500 : 800,
    color: getScoreColor({ match, isMuted, isStale }),
    maxFontSizeMultiplier: 1.3,
  };

  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} style={[styles.row, isCompact && styles.compactRow]}>
      <Crest team={team} size={isNarrow ? 20 : 26} />
      <Row gap="xs" isFlexible>
        <NameText
          name={name}
          variant={isCompact ? 'label' : 'bodyStrong'}
          weight={isMuted ? 400 : 600}
          color={isMuted ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={isCompact ? 1.3 : 1.5}
          style={styles.name}
        />
        {Boolean(team) && team.id === myTeamId && <Icon name="star" size={15} color="accentText" />}
      </Row>
      {hasShootout(match) && (
        <Text variant="label" color={isMuted ? 'textSecondary' : 'accentText'} maxFontSizeMultiplier={1.3}>
          ({match[`${side}ShootoutScore`]})
        </Text>
      )}
      {match.status === 'live' && <ScoreNumeral score={score} {...scoreProps} />}
      {hasResult(match) && <Text {...scoreProps}>{score}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, paddingVertical: 2 },
  compactRow: { minHeight: 34 },
  name: { flexShrink: 1 },
});
