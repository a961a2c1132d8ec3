import { createObjectSchema, getEditableFields, tournamentFields } from '@cupside/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { Header } from '../../../components/Header.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { useTournamentEdits } from '../../../queries/organizer/useTournamentEdits.js';
import { DateFields } from '../components/fields/DateFields.js';
import { FormatField } from '../components/fields/FormatField.js';
import { MatchMinutesField } from '../components/fields/MatchMinutesField.js';
import { MaxTeamsField } from '../components/fields/MaxTeamsField.js';
import { NameField } from '../components/fields/NameField.js';
import { TownFields } from '../components/fields/TownFields.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';

const tournamentSchema = createObjectSchema(tournamentFields);

function TournamentForm({ data, navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { updateTournament } = useTournamentEdits(data);
  const form = useSchemaForm(tournamentSchema, getEditableFields(data.tournament));
  const { control } = form;
  const { isDirty, dirtyFields, errors } = form.formState;
  const isSavedRef = useRef(false);
  const confirmDiscard = useDiscardConfirmation(isDirty, navigation.dispatch);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else confirmDiscard(action);
  });

  const handleSubmit = form.createSubmitHandler(async (values) => {
    const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    await updateTournament(Object.fromEntries(changedEntries));
    isSavedRef.current = true;
    showToast(t('organizer.edit.saved'));
    navigation.goBack();
  });

  // The form is long, so the field with the error may be out of view.
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <FormLayout
      errorMessage={form.submitErrorMessage ?? (hasErrors && t('organizer.edit.hasErrors'))}
      footer={
        <Button
          label={t('organizer.edit.save')}
          disabled={!isDirty}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      <NameField control={control} returnKeyType="done" />
      <DateFields control={control} />
      <TownFields control={control} />
      <Section title={t('organizer.steps.format.name')}>
        <FormatField control={control} isLocked={data.matches.length > 0} />
      </Section>
      <MaxTeamsField control={control} teams={data.teams} />
      <MatchMinutesField control={control} />
    </FormLayout>
  );
}

export function EditTournamentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useOrganizerQuery(route.params.tournamentId);
  return (
    <Screen>
      <Header title={t('organizer.edit.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>{(data) => <TournamentForm data={data} navigation={navigation} />}</QueryState>
    </Screen>
  );
}
