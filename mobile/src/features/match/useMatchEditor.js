import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages.js';
import { useQueuedEdits } from '../../queries/queue/useQueuedEdits.js';
import { getPairingName } from './matchTexts.js';

/** The open sheet of match management, and the outcome of its last edit: a `confirmation` or an `errorMessage`. */
export function useMatchEditor(matchData) {
  const { t } = useTranslation();
  const { enqueueMatchEdit } = useQueuedEdits();
  const [sheet, setSheet] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSavingRef = useRef(false);

  function showSheet(nextSheet) {
    setErrorMessage(null);
    setSheet(nextSheet);
  }

  function getEditErrorMessage(error) {
    const nextMatch =
      error.code === 'next-match-started' && matchData.matches.find(({ id }) => id === error.values.matchId);
    if (!nextMatch) return getErrorMessage(error);
    return t('match.nextMatchStarted', { matchName: getPairingName(nextMatch, matchData) });
  }

  /**
   * Stores `edits` in order, then shows `message` with an Undo that saves `undoEdit`, and replaces the sheet with `nextSheet`.
   * An edit that leaves a knockout result level opens the shoot-out sheet, which saves it again with the score.
   */
  async function saveEdits(edits, outcome) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const { message, undoEdit, nextSheet = null } = outcome;
    try {
      for (const edit of edits)
        await enqueueMatchEdit({ tournamentId: matchData.tournament.id, matchId: matchData.match.id, edit });
      setConfirmation({ message, undoEdit });
      showSheet(nextSheet);
    } catch (error) {
      if (error.code === 'shootout-required') showSheet({ name: 'shootout', params: { edit: edits[0], outcome } });
      else setErrorMessage(getEditErrorMessage(error));
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    sheet,
    confirmation,
    errorMessage,
    saveEdits,
    saveEdit: (edit, outcome) => saveEdits([edit], outcome),
    openSheet: (name, params) => showSheet({ name, params }),
    closeSheet: () => showSheet(null),
  };
}
