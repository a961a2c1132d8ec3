import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { logError } from '../../../adapters/logError.js';
import { useToast } from '../../../components/overlay/Toast.js';

export function useLinkSharing({ link, tournament, team }) {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  const { showToast, showErrorToast } = useToast();

  function handleFailure(error) {
    logError(error);
    showErrorToast({ code: 'link-not-shared' });
  }

  function shareLink() {
    const values = { url: link.url, tournamentName: tournament.name, teamName: team?.name };
    const message = t(`link.kinds.${link.kind}.shareMessage`, values);
    shareSheet.shareText({ title: tournament.name, message }).catch(handleFailure);
  }

  function copyLink() {
    setStringAsync(link.url).then(() => showToast(t('link.share.copied')), handleFailure);
  }

  return { shareLink, copyLink };
}
