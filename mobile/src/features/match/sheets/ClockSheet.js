import { buildClockEdit, clockFormSchema, getElapsedMs } from '@cupside/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { MinuteField } from '../components/MinuteField.js';
import { EditorSheet } from './EditorSheet.js';

export function ClockSheet({ matchData: { match }, editor }) {
  const { t } = useTranslation();
  const form = useSchemaForm(clockFormSchema, {
    minute: Math.floor(getElapsedMs(match, Date.now()) / millisecondsInMinute),
  });
  const handleSubmit = form.handleSubmit(({ minute }) => {
    const edit = buildClockEdit({
      elapsedMs: minute * millisecondsInMinute,
      isPaused: match.clockPausedAt !== null,
      now: Date.now(),
    });
    return editor.saveEdit(edit, { message: t('match.saved.clock') });
  });
  return (
    <EditorSheet
      editor={editor}
      title={t('match.actions.clock')}
      subtitle={t('match.clock.subtitle')}
      footer={<Button label={t('match.save')} onPress={handleSubmit} />}
    >
      <MinuteField control={form.control} label={t('match.clock.minutesPlayed')} />
    </EditorSheet>
  );
}
