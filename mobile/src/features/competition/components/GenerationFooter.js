import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useBlockingEditCount } from '../../../queries/competition/generationQueries.js';

/** The confirm button, under the reason that it is disabled or that the `generation` mutation failed. */
export function GenerationFooter({ tournamentId, generation, isReplacing, limitMessage, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const blockingEditCount = useBlockingEditCount(tournamentId);

  function renderNotice() {
    if (limitMessage) return <Banner tone="error" icon="alert-circle-outline" title={limitMessage} />;
    if (blockingEditCount > 0) {
      return (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t('competition.generation.unsentTitle', { count: blockingEditCount })}
          message={t('competition.generation.unsentMessage')}
          action={{ label: t('competition.generation.reviewEdits'), onPress: () => navigation.navigate('SyncQueue') }}
        />
      );
    }
    if (!isOnline) return <Banner tone="warning" icon="wifi-off" title={t('competition.generation.needsConnection')} />;
    return (
      generation.error && <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(generation.error)} />
    );
  }

  return (
    <Footer>
      {renderNotice()}
      <Button
        icon="check"
        label={t(isReplacing ? 'competition.generation.replace' : 'competition.generation.confirm')}
        disabled={!isOnline || blockingEditCount > 0 || Boolean(limitMessage)}
        isLoading={generation.isPending}
        onPress={onConfirm}
      />
    </Footer>
  );
}
