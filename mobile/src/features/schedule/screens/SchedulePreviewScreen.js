import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { formatFieldValue } from '../../../components/dateTimeValues.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { formatDate } from '../../../i18n/formatDates.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { useSaveScheduleMutation, useSchedulePreviewQuery } from '../../../queries/schedule/scheduleQueries.js';
import { PlannedMatchRow } from '../components/PlannedMatchRow.js';
import { PlanSummary } from '../components/PlanSummary.js';
import { useSchedulingNotice } from '../useSchedulingNotice.js';

/** `[{ date, matches }]`. An assignment whose match was regenerated since the preview is left out. */
function groupAssignmentsByDay(assignments, matches) {
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const daysByDate = new Map();
  for (const { matchId, kickoff, venueId } of assignments.filter(({ matchId }) => matchesById.has(matchId))) {
    const date = formatFieldValue(kickoff, 'date');
    if (!daysByDate.has(date)) daysByDate.set(date, { date, matches: [] });
    daysByDate.get(date).matches.push({ ...matchesById.get(matchId), kickoff, venueId, delayMinutes: 0 });
  }
  return [...daysByDate.values()];
}

function SchedulePreview({ data, plan, options, navigation, onRefresh }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const tournamentId = data.tournament.id;
  const notice = useSchedulingNotice(tournamentId);
  const saving = useSaveScheduleMutation();
  const days = groupAssignmentsByDay(plan.assignments, data.matches);
  // Changing a date or a match invalidates this preview, so those screens replace it and lead back to the form.
  const openRoute = (name, params) => navigation.replace(name, { tournamentId, ...params });

  function handleSuccess({ matchCount }) {
    showToast(t('schedule.preview.saved', { count: matchCount }));
    navigation.pop(2);
  }

  function saveSchedule() {
    saving.mutate(
      { tournamentId, options, planHash: plan.planHash },
      { onSuccess: handleSuccess, onError: () => onRefresh() },
    );
  }

  return (
    <>
      <PageList
        gap="lg"
        onRefresh={onRefresh}
        data={days}
        keyExtractor={({ date }) => date}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={
          <PlanSummary data={data} plan={plan} options={options} dayCount={days.length} openRoute={openRoute} />
        }
        renderItem={({ item: { date, matches } }) => (
          <Section title={formatDate(date, 'day')} detail={t('schedule.preview.matchCount', { count: matches.length })}>
            <RowGroup role="list">
              {matches.map((match) => (
                <PlannedMatchRow key={match.id} match={match} data={data} />
              ))}
            </RowGroup>
          </Section>
        )}
      />
      <Footer>
        {notice && <Banner {...notice} />}
        {saving.error && <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(saving.error)} />}
        {plan.unassignedCount > 0 ? (
          <Button icon="tune-variant" label={t('schedule.preview.changeOptions')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            icon="check"
            label={t('schedule.preview.save')}
            disabled={Boolean(notice)}
            isLoading={saving.isPending}
            onPress={saveSchedule}
          />
        )}
      </Footer>
    </>
  );
}

export function SchedulePreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId, options } = route.params;
  const organizerQuery = useOrganizerQuery(tournamentId);
  const query = combineQueries({ data: organizerQuery, plan: useSchedulePreviewQuery({ tournamentId, options }) });
  return (
    <Screen>
      <Header title={t('schedule.preview.title')} subtitle={organizerQuery.data?.tournament.name} />
      <QueryState query={query}>
        {({ data, plan }) => (
          <SchedulePreview
            data={data}
            plan={plan}
            options={options}
            navigation={navigation}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
