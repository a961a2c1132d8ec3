import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { PolicyContent } from '../components/PolicyContent.js';

const ICONS_BY_TOPIC = {
  position: 'map-marker-outline',
  email: 'email-lock-outline',
  record: 'card-account-details-outline',
  media: 'image-outline',
  inbox: 'bell-outline',
  reports: 'flag-outline',
  storage: 'server-outline',
  deletion: 'delete-outline',
};

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('moderation.privacy.title')} />
      <PageScroll>
        <PolicyContent textKey="moderation.privacy" iconsByTopic={ICONS_BY_TOPIC} />
      </PageScroll>
    </Screen>
  );
}
