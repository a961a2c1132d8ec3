import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PasteLinkButton } from '../../../components/PasteLinkButton.js';
import { Row } from '../../../components/Stack.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useRequestAccessMutation, useWithdrawRequestMutation } from '../../../queries/discover/accessQueries.js';
import { useGuestNamePrompt } from '../../../queries/session/useGuestNamePrompt.js';

export function WithdrawRequestButton({ tournamentId }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const withdrawal = useWithdrawRequestMutation();
  return (
    <Button
      variant="text"
      label={t('discover.preview.withdraw')}
      isLoading={withdrawal.isPending}
      onPress={() => withdrawal.mutate({ tournamentId }, { onError: showErrorToast })}
    />
  );
}

/** The footer of the no-access screen. `isCoolingDown` is true while a denied user must wait to ask again. */
export function RequestActions({ tournamentId, accessState, isCoolingDown }) {
  const { t } = useTranslation();
  const promptGuestName = useGuestNamePrompt();
  const request = useRequestAccessMutation();

  if (accessState === 'pending') {
    return (
      <Footer>
        <Button disabled icon="clock-outline" label={t('discover.preview.pending')} />
        <Row justify="space-evenly" isWrapped>
          <WithdrawRequestButton tournamentId={tournamentId} />
          <PasteLinkButton />
        </Row>
      </Footer>
    );
  }
  return (
    <Footer>
      {request.error && <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(request.error)} />}
      <Button
        label={t(accessState === 'denied' ? 'discover.preview.requestAgain' : 'discover.preview.request')}
        disabled={isCoolingDown}
        isLoading={request.isPending}
        onPress={() => request.mutate({ tournamentId }, { onSuccess: () => promptGuestName() })}
      />
      <PasteLinkButton />
    </Footer>
  );
}
