import { incidentFormSchema } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Chip } from '../../../components/Chip.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Row } from '../../../components/Stack.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { spacing } from '../../../theme/tokens.js';
import { DeleteEventButton } from '../components/DeleteEventButton.js';
import { MinuteField } from '../components/MinuteField.js';
import { saveEvent } from '../eventActions.js';
import { EditorSheet } from './EditorSheet.js';

const PRESET_NAMES = ['injury', 'weather', 'crowd'];

export function IncidentSheet({ matchData, editor, event, previousEvent }) {
  const { t } = useTranslation();
  const form = useSchemaForm(incidentFormSchema, { minute: event.minute, note: event.note ?? '' });
  const note = form.watch('note');
  const handleSubmit = form.handleSubmit((fields) =>
    saveEvent({ editor, matchData, event: { ...event, ...fields }, previousEvent }),
  );
  const handleClose = useDiscardConfirmation(Boolean(form.formState.dirtyFields.note), editor.closeSheet);

  return (
    <EditorSheet
      editor={editor}
      title={t(previousEvent ? 'match.incident.editTitle' : 'match.incident.title')}
      subtitle={t('match.incident.subtitle')}
      onClose={handleClose}
      footer={
        <Row gap="sm">
          {previousEvent && <DeleteEventButton matchData={matchData} editor={editor} event={previousEvent} />}
          <Button label={t('match.incident.save')} onPress={handleSubmit} style={styles.saveButton} />
        </Row>
      }
    >
      <MinuteField control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('match.incident.note')}
        requiredMessage={t('errors.note-required')}
        multiline
      />
      {note === '' && (
        <Row isWrapped style={styles.presets}>
          {PRESET_NAMES.map((name) => (
            <Chip
              key={name}
              role="button"
              aria-checked={undefined}
              label={t(`match.incident.presets.${name}.label`)}
              onPress={() => form.setValue('note', t(`match.incident.presets.${name}.note`), { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({ presets: { columnGap: spacing.sm }, saveButton: { flex: 1 } });
