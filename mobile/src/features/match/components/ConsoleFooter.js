import { isPlayed } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { ToastBar } from '../../../components/overlay/Toast.js';
import { Column } from '../../../components/Stack.js';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useBottomInset } from '../../../components/useBottomInset.js';
import { spacing } from '../../../theme/tokens.js';
import { createDraftEvent } from '../eventActions.js';
import { ScoringKeys } from './ScoringKeys.js';

function EditOutcome({ editor, bottomInset = 0 }) {
  const { t } = useTranslation();
  const { confirmation, sheet } = editor;
  // An open sheet shows the error itself.
  const errorMessage = sheet ? null : editor.errorMessage;
  useAnnouncement(errorMessage ?? confirmation?.message);
  if (!errorMessage && !confirmation) return null;
  const undoAction = confirmation?.undoEdit && {
    label: t('match.undo'),
    icon: 'undo-variant',
    onPress: () => editor.saveEdit(confirmation.undoEdit, { message: t('match.saved.undo') }),
  };
  return (
    <Column style={[styles.outcome, { marginBottom: bottomInset }]}>
      {errorMessage ? (
        <ToastBar isError message={errorMessage} />
      ) : (
        <ToastBar message={confirmation.message} action={undoAction} />
      )}
    </Column>
  );
}

/** The outcome of the last edit, above the main action for the match's status. */
export function ConsoleFooter({ matchData, editor, actions, isCompact }) {
  const bottomInset = useBottomInset();
  const { match, homeTeam, awayTeam } = matchData;
  const mainAction = actions.start ?? actions.reschedule;

  if (isPlayed(match)) {
    return (
      <>
        <EditOutcome editor={editor} />
        <ScoringKeys
          teams={[homeTeam, awayTeam]}
          isCompact={isCompact || match.status === 'finished'}
          onPress={(fields) => editor.openSheet('playerPicker', { event: createDraftEvent(match, fields) })}
        />
      </>
    );
  }
  if (!mainAction) return <EditOutcome editor={editor} bottomInset={bottomInset} />;
  return (
    <>
      <EditOutcome editor={editor} />
      <Footer>
        <Button {...mainAction} />
        {actions.start && <Button variant="secondary" {...actions.finalScore} />}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ outcome: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
