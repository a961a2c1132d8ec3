import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { createId } from '../../../queries/core/createId.js';
import { restoreDraft } from '../components/wizard/restoreDraft.js';
import { EMPTY_DRAFT, mergeDraftValues } from '../components/wizard/wizardDraft.js';
import { getNextStepIndex, REVIEW_INDEX } from '../components/wizard/wizardSteps.js';

const createDraft = () => ({ ...EMPTY_DRAFT, commandId: createId() });

/** The wizard's draft and its transitions. Every change is passed to `saveDraft`. */
export function useWizardState({ storedDraft, saveDraft }) {
  const [draft, setDraft] = useState(() => ({ ...createDraft(), ...restoreDraft(storedDraft) }));
  const [resetCount, setResetCount] = useState(0);
  const { stepIndex } = draft;

  useEffect(() => {
    saveDraft(draft);
  }, [draft, saveDraft]);

  const openStep = useCallback((index) => setDraft((current) => ({ ...current, stepIndex: index })), []);
  const updateValues = useCallback(
    (changes) => setDraft((current) => ({ ...current, values: mergeDraftValues(current.values, changes) })),
    [],
  );

  // Android's back button goes to the previous step before it leaves the wizard.
  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openStep(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, openStep]),
  );

  function completeStep(changes) {
    const values = mergeDraftValues(draft.values, changes);
    const nextIndex = getNextStepIndex({ ...draft, values });
    setDraft({
      ...draft,
      values,
      stepIndex: nextIndex,
      hasReachedReview: draft.hasReachedReview || nextIndex === REVIEW_INDEX,
    });
  }

  function resetDraft() {
    setDraft(createDraft());
    setResetCount(resetCount + 1);
  }

  // A step's form reads the draft only when it mounts.
  const formKey = `${resetCount}-${stepIndex}`;
  return { draft, formKey, openStep, updateValues, completeStep, resetDraft };
}
