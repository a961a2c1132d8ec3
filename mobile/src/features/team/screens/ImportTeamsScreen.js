import { parseTeamList, planTeamImport } from '@cupside/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { Header } from '../../../components/Header.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { TextField } from '../../../components/TextField.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { createId } from '../../../queries/core/createId.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { useTeamImportMutation } from '../../../queries/team/useTeamImportMutation.js';
import { ImportErrors } from '../components/ImportErrors.js';
import { ImportExamples } from '../components/ImportExamples.js';
import { ImportPreview } from '../components/ImportPreview.js';
import { ImportSourceButtons } from '../components/ImportSourceButtons.js';

const INPUT_HEIGHT = 148;

/** The translation `[key, values]` under `teamImport.<group>` that counts what `plan` adds. */
function getCountTranslation(group, { newTeamCount, newPlayerCount }) {
  return newTeamCount > 0
    ? [`teamImport.${group}.teams`, { count: newTeamCount }]
    : [`teamImport.${group}.players`, { count: newPlayerCount }];
}

function ImportForm({ data, navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { fontScale } = useWindowDimensions();
  const { tournament } = data;
  const teamImport = useTeamImportMutation(data);
  const [importId] = useState(createId);
  const [text, setText] = useState('');
  const [sourceError, setSourceError] = useState(null);
  const { teams: parsedTeams, errors } = useMemo(() => parseTeamList(text), [text]);
  // Once queued, the imported teams are part of `data`, and would be previewed as duplicates.
  const isSubmitted = teamImport.isPending || teamImport.isSuccess;
  const plan = isSubmitted ? teamImport.variables : planTeamImport({ ...data, parsedTeams, importId });
  const canImport = plan.canImport && errors.length === 0;

  const isDirty = text.trim() !== '' && !teamImport.isSuccess;
  usePreventRemove(
    isDirty,
    useDiscardConfirmation(isDirty, (event) => navigation.dispatch(event.data.action)),
  );
  useEffect(() => {
    if (teamImport.isSuccess) navigation.goBack();
  }, [teamImport.isSuccess, navigation]);

  function changeText(nextText) {
    setText(nextText);
    setSourceError(null);
  }

  function renderResult() {
    if (errors.length > 0) return <ImportErrors text={text} errors={errors} />;
    if (parsedTeams.length === 0) return <ImportExamples />;
    const openEditor = () => navigation.navigate('EditTournament', { tournamentId: tournament.id });
    return <ImportPreview plan={plan} tournament={tournament} onEditTournament={openEditor} />;
  }

  return (
    <FormLayout
      errorMessage={teamImport.error && getErrorMessage(teamImport.error)}
      footer={
        <Button
          icon="check"
          label={canImport ? t(...getCountTranslation('confirm', plan)) : t('teamImport.confirm.empty')}
          disabled={!canImport}
          isLoading={isSubmitted}
          onPress={() =>
            teamImport.mutate(plan, { onSuccess: () => showToast(t(...getCountTranslation('done', plan))) })
          }
        />
      }
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t('teamImport.field')}
        placeholder={t('teamImport.placeholder')}
        value={text}
        onChangeText={changeText}
        errorMessage={sourceError}
        hint={isDirty && parsedTeams.length + errors.length === 0 && t('teamImport.noTeams')}
        inputStyle={{ height: INPUT_HEIGHT * fontScale }}
      />
      <ImportSourceButtons
        onText={(addedText) => changeText(isDirty ? `${text}\n${addedText}` : addedText)}
        onError={setSourceError}
      />
      {renderResult()}
    </FormLayout>
  );
}

export function ImportTeamsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOrganizerQuery(route.params.tournamentId);
  return (
    <Screen>
      <Header title={t('teamImport.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>{(data) => <ImportForm data={data} navigation={navigation} />}</QueryState>
    </Screen>
  );
}
