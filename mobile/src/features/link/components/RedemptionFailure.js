import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import expiredArtwork from '../../../assets/artwork/link-expired.svg';
import invalidArtwork from '../../../assets/artwork/link-invalid.svg';
import revokedArtwork from '../../../assets/artwork/link-revoked.svg';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';

/** The refusals that a retry cannot change, by error code. */
const REFUSALS = {
  'link-expired': { textKey: 'expired', artwork: expiredArtwork, hasNextSteps: true },
  'link-revoked': { textKey: 'revoked', artwork: revokedArtwork, hasNextSteps: true },
  'link-invalid': { textKey: 'invalid', artwork: invalidArtwork, hasNextSteps: true },
  'member-removed': { textKey: 'removed', icon: 'account-cancel-outline' },
  'tournament-closed': { textKey: 'closed', icon: 'flag-checkered' },
};

const FAILURE_ICONS = { 'rate-limited': 'timer-sand' };

function NextSteps() {
  const { t } = useTranslation();
  return (
    <RowGroup variant="inset">
      <ListRow
        leading={<Icon name="message-text-outline" size={26} color="textSecondary" />}
        title={t('link.failures.askTitle')}
        caption={t('link.failures.askCaption')}
      />
      <ListRow
        leading={<Icon name="compass-outline" size={26} color="textSecondary" />}
        title={t('link.failures.requestTitle')}
        caption={t('link.failures.requestCaption')}
      />
    </RowGroup>
  );
}

function Refusal({ textKey, hasNextSteps, ...illustration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PageScroll>
        <EmptyState
          {...illustration}
          title={t(`link.failures.${textKey}.title`)}
          message={t(`link.failures.${textKey}.message`)}
        >
          {hasNextSteps && <NextSteps />}
        </EmptyState>
      </PageScroll>
      <Footer>
        <Button
          label={t('link.failures.findNearby')}
          onPress={() => navigation.popTo('Home', { screen: 'Discover' })}
        />
        <Button
          variant="text"
          icon="link-variant"
          label={t('link.failures.otherLink')}
          onPress={() => navigation.replace('PasteLink')}
        />
      </Footer>
    </>
  );
}

export function RedemptionFailure({ error, isOffline, onRetry }) {
  const { t } = useTranslation();
  const refusal = REFUSALS[error.code];
  if (refusal) return <Refusal {...refusal} />;
  return (
    <>
      <PageScroll>
        <EmptyState
          icon={isOffline ? 'cloud-off-outline' : (FAILURE_ICONS[error.code] ?? 'whistle-outline')}
          title={t(isOffline ? 'link.failures.offline.title' : 'link.failures.otherTitle')}
          message={isOffline ? t('link.failures.offline.message') : getErrorMessage(error)}
        />
      </PageScroll>
      <Footer>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Footer>
    </>
  );
}
