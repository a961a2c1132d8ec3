import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useQueueEntries } from '../../../queries/queue/useQueueState.js';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '../../../queries/session/accountDeletionQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { OwnedTournaments } from '../components/OwnedTournaments.js';
import { SettingsGroup } from '../components/SettingsGroup.js';

const CONSEQUENCES = [
  { name: 'profile', icon: 'account-remove-outline' },
  { name: 'media', icon: 'image-remove-outline', isRegisteredOnly: true },
  { name: 'memberships', icon: 'account-group-outline' },
  { name: 'results', icon: 'soccer' },
];

function Consequences({ isGuest }) {
  const { t } = useTranslation();
  const context = isGuest ? 'guest' : undefined;
  return (
    <SettingsGroup title={t('settings.deletion.consequencesTitle')}>
      {CONSEQUENCES.filter(({ isRegisteredOnly }) => !(isGuest && isRegisteredOnly)).map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`settings.deletion.consequences.${name}.title`)}
          caption={t(`settings.deletion.consequences.${name}.caption`, { context })}
        />
      ))}
    </SettingsGroup>
  );
}

/** Why the deletion is unavailable or has failed. */
function DeletionNotice({ isOnline, previewQuery, error }) {
  const { t } = useTranslation();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.offline')}
        message={t('settings.deletion.offline')}
      />
    );
  }
  if (previewQuery.error) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={t('settings.deletion.previewFailed')}
        message={getErrorMessage(previewQuery.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => previewQuery.refetch() }}
      />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('settings.deletion.failed')}
      message={getErrorMessage(error)}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const confirmAction = useConfirmation();
  const previewQuery = useDeletionPreviewQuery();
  const deletion = useDeleteAccountMutation();
  const unsentCount = useQueueEntries().filter(({ status }) => status !== 'sent').length;

  async function confirmDeletion() {
    const ownershipWarnings = ['transferred', 'cancelled'].map((outcome) => {
      const count = previewQuery.data.ownedTournaments.filter((tournament) => tournament.outcome === outcome).length;
      return count > 0 && t(`settings.deletion.confirm.${outcome}`, { count });
    });
    const paragraphs = [
      ...ownershipWarnings,
      unsentCount > 0 && t('settings.deletion.confirm.unsent', { count: unsentCount }),
      t('settings.deletion.confirm.message'),
    ];
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirm.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.deletion.confirm.delete'),
      cancelLabel: t('settings.deletion.confirm.keep'),
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen>
      <Header title={t('settings.deletion.title')} subtitle={user.email ?? t('settings.guestCaption')} />
      <PageScroll gap="xl" onRefresh={previewQuery.refetch}>
        <Text color="textSecondary">{t('settings.deletion.summary')}</Text>
        <Consequences isGuest={user.isGuest} />
        {isOnline && <OwnedTournaments query={previewQuery} canPromote={!user.suspendedAt} />}
      </PageScroll>
      <Footer>
        <DeletionNotice isOnline={isOnline} previewQuery={previewQuery} error={deletion.error} />
        <Button
          variant="destructive"
          label={t(deletion.isPending ? 'settings.deletion.inProgress' : 'settings.deletion.delete')}
          isLoading={deletion.isPending}
          disabled={!deletion.isPending && !(isOnline && previewQuery.isSuccess)}
          onPress={confirmDeletion}
        />
      </Footer>
    </Screen>
  );
}
