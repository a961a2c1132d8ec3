import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';

/** Explains `error`, from `findGenerationError`, and offers the next step. */
export function GenerationUnavailable({ error, tournament, teams, matches, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tournamentId = tournament.id;
  const startedMatch = matches.find((match) => match.id === error.values.matchId);
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  return (
    <PageScroll onRefresh={onRefresh}>
      {error.code === 'too-few-teams' ? (
        <EmptyState
          icon="shield-plus-outline"
          title={t('competition.generation.tooFewTitle')}
          message={getErrorMessage(error)}
          action={{
            label: t('competition.generation.addTeams'),
            icon: 'plus',
            onPress: () => navigation.replace('Teams', { tournamentId }),
          }}
        />
      ) : (
        <EmptyState
          icon="calendar-lock-outline"
          title={t('competition.generation.blockedTitle')}
          message={getErrorMessage(error)}
        >
          {startedMatch && (
            <MatchCard
              match={startedMatch}
              title={formatMatchName(startedMatch, matches)}
              {...getMatchSides(startedMatch, { matches, teamsById })}
              onPress={() => navigation.navigate('Match', { tournamentId, matchId: startedMatch.id })}
            />
          )}
        </EmptyState>
      )}
    </PageScroll>
  );
}
