import {
  clampFixtureOptions,
  DEFAULT_FIXTURE_OPTIONS,
  generateCompetitionFixtures,
  LIMITS,
  listRounds,
  orderTeamsBySeed,
} from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageList } from '../../../components/PageScroll.js';
import { Column } from '../../../components/Stack.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { Text } from '../../../components/Text.js';
import { useGenerateFixturesMutation } from '../../../queries/competition/generationQueries.js';
import { GenerationFooter } from './GenerationFooter.js';
import { GenerationOptions } from './GenerationOptions.js';
import { GroupsPreview } from './GroupsPreview.js';
import { RoundPreview } from './RoundPreview.js';

function getExplanationName(format, { legCount, groupCount }) {
  if (format === 'knockout') return 'knockout';
  if (groupCount > 1) return legCount === 2 ? 'twoLegGroups' : 'groups';
  return legCount === 2 ? 'twoLegLeague' : 'league';
}

/** Previews the fixtures of `teams` by the function that the server runs. Nothing is saved before the confirmation. */
export function GenerationForm({ tournament, teams, matches, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const { showToast } = useToast();
  const generation = useGenerateFixturesMutation();
  const [seedTeamIds, setSeedTeamIds] = useState([]);
  const [pickedOptions, setPickedOptions] = useState(tournament.fixtureOptions ?? DEFAULT_FIXTURE_OPTIONS);

  const { format } = tournament;
  const options = clampFixtureOptions({ format, teamCount: teams.length, options: pickedOptions });
  const seededTeams = orderTeamsBySeed(teams, seedTeamIds);
  const teamIds = seededTeams.map((team) => team.id);
  const teamsById = new Map(seededTeams.map((team, index) => [team.id, { ...team, seed: index + 1 }]));
  const fixtures = generateCompetitionFixtures({ format, teamIds, options });
  const limitMessage = fixtures.length > LIMITS.matches ? t('limits.matches', { limit: LIMITS.matches }) : undefined;
  const rounds = listRounds(fixtures);
  const isKnockout = format === 'knockout';
  // The new matches can arrive before the reply does.
  const isReplacing = matches.length > 0 && !generation.isPending && !generation.isSuccess;

  function handleSuccess({ matchCount }) {
    showToast(t('competition.generation.done', { count: matchCount }));
    navigation.goBack();
  }

  async function handleConfirm() {
    const replaceDialog = {
      title: t('competition.generation.replaceDialogTitle'),
      message: t('competition.generation.replaceMessage'),
      confirmLabel: t('competition.generation.replaceConfirm'),
    };
    if (isReplacing && !(await confirmAction(replaceDialog))) return;
    generation.mutate({ tournamentId: tournament.id, teamIds, options }, { onSuccess: handleSuccess });
  }

  const buildTile = (name, count) => ({ label: t(`competition.generation.${name}`, { count }), value: count });
  const header = (
    <Column gap="md">
      {isReplacing && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('competition.generation.replaceTitle', { count: matches.length })}
          message={t('competition.generation.replaceMessage')}
        />
      )}
      <SummaryTiles
        tiles={[
          buildTile('teams', teams.length),
          buildTile('rounds', rounds.length),
          buildTile('matches', fixtures.length),
        ]}
      />
      <Text variant="detail" color="textSecondary">
        {t(`competition.generation.explanation.${getExplanationName(format, options)}`)}
      </Text>
      <GenerationOptions
        {...{ format, options }}
        teams={seededTeams}
        matchCount={fixtures.length}
        errorMessage={limitMessage}
        onOptionsChange={(changes) => setPickedOptions({ ...options, ...changes })}
        onSeedsChange={setSeedTeamIds}
      />
      {options.groupCount > 1 && <GroupsPreview {...{ teamIds, teamsById }} groupCount={options.groupCount} />}
    </Column>
  );

  return (
    <>
      <PageList
        gap="lg"
        onRefresh={onRefresh}
        data={rounds}
        keyExtractor={String}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={5}
        ListHeaderComponent={header}
        renderItem={({ item: round }) => (
          <RoundPreview round={round} fixtures={fixtures} teamsById={teamsById} hasSeeds={isKnockout} />
        )}
      />
      <GenerationFooter
        tournamentId={tournament.id}
        generation={generation}
        isReplacing={isReplacing}
        limitMessage={limitMessage}
        onConfirm={handleConfirm}
      />
    </>
  );
}
