import { buildTimeline, getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { formatMatchStatus } from '../../../components/football/describeMatch.js';
import { MatchBackdrop } from '../../../components/football/MatchBackdrop.js';
import { MatchScorers } from '../../../components/football/MatchScorers.js';
import { Scoreboard } from '../../../components/football/Scoreboard.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDay, formatTime } from '../../../i18n/formatDates.js';
import { formatMatchName, getMatchSides, hasShootout } from '../../../i18n/matchNames.js';
import { spacing } from '../../../theme/tokens.js';
import { PosterPreview } from './PosterPreview.js';

export function ResultPoster({ data: { tournament, matches, teamsById, venuesById, rosterById }, record, onRefresh }) {
  const { t } = useTranslation();
  const { match } = record;
  const sides = getMatchSides(match, { matches, teamsById });
  const kickoff = getEffectiveKickoff(match);
  return (
    <PosterPreview
      name={t('football.versus', sides)}
      title={tournament.name}
      subtitle={[formatMatchName(match, matches), kickoff && formatDay(kickoff)].filter(Boolean).join(' · ')}
      note={venuesById.get(match.venueId)?.name}
      onRefresh={onRefresh}
    >
      <View style={styles.frame}>
        <MatchBackdrop match={match}>
          <Column gap="xl" style={styles.result}>
            <Scoreboard {...sides} match={match} headline={kickoff ? formatTime(kickoff) : undefined}>
              {hasShootout(match) && (
                <Text variant="label" color="accentText">
                  {t('tournament.match.shootoutScore', match)}
                </Text>
              )}
              {match.status !== 'scheduled' && (
                <Badge tone={match.status === 'live' ? 'live' : 'brand'} label={formatMatchStatus(match)} />
              )}
            </Scoreboard>
            <MatchScorers timeline={buildTimeline(record)} rosterById={rosterById} />
          </Column>
        </MatchBackdrop>
      </View>
    </PosterPreview>
  );
}

const styles = StyleSheet.create({
  // The backdrop extends over the poster's padding.
  frame: { marginHorizontal: -spacing.md, marginTop: -spacing.md },
  result: { paddingHorizontal: spacing.md, paddingVertical: spacing.huge },
});
