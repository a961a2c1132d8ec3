import { hasBothTeams, isKnockoutMatch, splitByGroup } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { spacing } from '../../../theme/tokens.js';
import { KnockoutStandings } from './KnockoutStandings.js';
import { LeagueStandings } from './LeagueStandings.js';
import { QualificationBanner } from './QualificationBanner.js';

/** A league with play-offs: its tables until the qualifiers are confirmed, and then its bracket. */
export function PlayOffStandings({ tournamentId, standingsRows, onMatchPress, ...sharedProps }) {
  const { t } = useTranslation();
  const { matches } = sharedProps;
  const [pickedStage, setPickedStage] = useState(null);
  const playOffMatches = matches.filter(isKnockoutMatch);
  const stage = pickedStage ?? (playOffMatches.some(hasBothTeams) ? 'knockout' : 'league');
  const hasGroups = splitByGroup(matches).length > 1;
  const notice = <QualificationBanner {...{ tournamentId, matches, standingsRows }} />;
  return (
    <>
      <View style={styles.stages}>
        <SegmentedControl
          options={[
            { value: 'league', label: t(hasGroups ? 'competition.options.groups' : 'competition.standings.table') },
            { value: 'knockout', label: t('competition.options.playOffs') },
          ]}
          value={stage}
          onChange={setPickedStage}
        />
      </View>
      {stage === 'league' ? (
        <LeagueStandings {...sharedProps} {...{ tournamentId, standingsRows, notice }} />
      ) : (
        <KnockoutStandings {...sharedProps} {...{ onMatchPress, notice }} matches={playOffMatches} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stages: { paddingHorizontal: spacing.md, paddingTop: spacing.sm } });
