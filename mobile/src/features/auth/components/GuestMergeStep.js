import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormHeading } from './FormHeading.js';
import { GuestRecordSummary } from './GuestRecordSummary.js';

/** Asks whether to add the guest's record to the account of `email`. `form` comes from `useCodeForm`. */
export function GuestMergeStep({ email, form }) {
  const { t } = useTranslation();
  const { guestTournamentCount, pendingMergeChoice, submitMergeChoice, submitErrorMessage } = form;
  const getChoiceProps = (mergesGuest) => ({
    isLoading: pendingMergeChoice === mergesGuest,
    disabled: pendingMergeChoice === !mergesGuest,
    onPress: () => submitMergeChoice(mergesGuest),
  });

  return (
    <FormLayout
      errorMessage={submitErrorMessage}
      footer={
        <>
          <Button label={t('member.guestMerge.accept')} {...getChoiceProps(true)} />
          <Button label={t('member.guestMerge.decline')} variant="secondary" {...getChoiceProps(false)} />
        </>
      }
    >
      <FormHeading title={t('member.guestMerge.title')} message={t('member.guestMerge.message', { email })} />
      <GuestRecordSummary tournamentCount={guestTournamentCount} />
    </FormLayout>
  );
}
