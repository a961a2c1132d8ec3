import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Screen } from '../../../components/Screen.js';
import { useCreateTournament } from '../../../queries/organizer/useCreateTournament.js';
import { useTournamentDraft } from '../../../queries/organizer/useTournamentDraft.js';
import { ReviewStep } from '../components/wizard/ReviewStep.js';
import { WizardProgress } from '../components/wizard/WizardProgress.js';
import { WizardStep } from '../components/wizard/WizardStep.js';
import { WIZARD_STEPS } from '../components/wizard/wizardSteps.js';
import { useWizardState } from '../hooks/useWizardState.js';

function Wizard({ navigation, storedDraft, saveDraft, removeDraft }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const confirmAction = useConfirmation();
  const createTournament = useCreateTournament();
  const wizard = useWizardState({ storedDraft, saveDraft });
  const { stepIndex, values } = wizard.draft;
  const step = WIZARD_STEPS[stepIndex];
  const handleBack = stepIndex > 0 ? () => wizard.openStep(stepIndex - 1) : undefined;

  async function handleCreate() {
    const { tournamentId } = await createTournament(wizard.draft);
    await removeDraft();
    showToast(t('organizer.wizard.created'));
    if (navigation.isFocused()) navigation.replace('Dashboard', { tournamentId });
  }

  async function handleReset() {
    const isConfirmed = await confirmAction({
      title: t('organizer.wizard.resetTitle'),
      message: t('organizer.wizard.resetMessage'),
      confirmLabel: t('organizer.wizard.reset'),
    });
    if (isConfirmed) wizard.resetDraft();
  }

  return (
    <>
      <Header
        isModal
        title={t('organizer.wizard.title')}
        subtitle={stepIndex > 0 && values.name}
        actions={
          Boolean(values.name) && (
            <IconButton icon="restart" label={t('organizer.wizard.reset')} onPress={handleReset} />
          )
        }
      />
      <WizardProgress stepIndex={stepIndex} />
      {step ? (
        <WizardStep
          key={wizard.formKey}
          step={step}
          draft={wizard.draft}
          onChange={wizard.updateValues}
          onNext={wizard.completeStep}
          onBack={handleBack}
        />
      ) : (
        <ReviewStep values={values} onCreate={handleCreate} onEdit={wizard.openStep} onBack={handleBack} />
      )}
    </>
  );
}

export function CreateTournamentScreen({ navigation }) {
  const draftStorage = useTournamentDraft();
  const isDraftLoaded = draftStorage.storedDraft !== undefined;
  return <Screen>{isDraftLoaded && <Wizard navigation={navigation} {...draftStorage} />}</Screen>;
}
