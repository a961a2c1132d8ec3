import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { isNetworkError } from '../../../api/ApiError.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';
import { useRedeemLinkMutation } from '../../../queries/link/useRedeemLinkMutation.js';
import { useTheme } from '../../../theme/ThemeContext.js';
import { RedemptionFailure } from '../components/RedemptionFailure.js';
import { useShowRedemption } from '../hooks/useShowRedemption.js';

function openTournament(navigation, tournamentId) {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === 'Tournament' && previousRoute.params.tournamentId === tournamentId) navigation.goBack();
  else navigation.replace('Tournament', { tournamentId });
}

function Redemption({ navigation, token }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const showRedemption = useShowRedemption();
  const { clearPendingLink } = usePendingLink();
  const { mutate, error, isIdle } = useRedeemLinkMutation({
    onSettled(_result, failure) {
      if (!isNetworkError(failure)) clearPendingLink();
    },
  });

  function handleSuccess(result) {
    openTournament(navigation, result.tournamentId);
    showRedemption({ ...result, token });
  }

  const redeemLink = () => mutate({ token }, { onSuccess: handleSuccess });
  const handleConnectionChange = useEffectEvent(() => {
    if (isIdle || (isOnline && isNetworkError(error))) redeemLink();
  });
  useEffect(() => {
    handleConnectionChange();
  }, [isOnline]);

  if (error) return <RedemptionFailure error={error} isOffline={isNetworkError(error)} onRetry={redeemLink} />;
  return (
    <PageScroll>
      <EmptyState icon="ticket-confirmation-outline" title={t('link.checking')}>
        <ActivityIndicator size="large" color={colors.accentOutline} aria-label={t('common.loading')} />
      </EmptyState>
    </PageScroll>
  );
}

/** Redeems `token`, then gives way to the tournament. A link that arrives meanwhile has a new `openedAt`. */
export function RedeemLinkScreen({ navigation, route }) {
  const { token, openedAt } = route.params;
  return (
    <Screen>
      <Header isModal />
      <Redemption key={openedAt} navigation={navigation} token={token} />
    </Screen>
  );
}
