import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { useBlockActions, useBlockedUserIds } from '../../../queries/moderation/blockQueries.js';
import { useHasWaitingReport } from '../../../queries/moderation/reportQueries.js';

function BlockOffer({ userId, name }) {
  const { t } = useTranslation();
  const { confirmBlock } = useBlockActions();
  const isBlocked = useBlockedUserIds().has(userId);
  return (
    <Card>
      {isBlocked ? (
        <ListRow
          icon="check"
          tone="success"
          title={t('moderation.block.blockedTitle', { name })}
          caption={t('moderation.block.undoHint')}
        />
      ) : (
        <ListRow
          icon="account-cancel-outline"
          tone="error"
          title={t('moderation.block.action', { name })}
          caption={t('moderation.block.caption')}
          onPress={() => confirmBlock({ userId, name })}
        />
      )}
    </Card>
  );
}

export function ReportSent({ userId, name, onDone }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isQueued = useHasWaitingReport() && !isOnline;
  const textKey = isQueued ? 'moderation.report.queued' : 'moderation.report.sent';
  return (
    <>
      <PageScroll>
        <EmptyState
          icon={isQueued ? 'cloud-clock-outline' : 'shield-check'}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        >
          {Boolean(userId) && <BlockOffer userId={userId} name={name ?? t('moderation.block.unnamed')} />}
        </EmptyState>
      </PageScroll>
      <Footer>
        <Button label={t('moderation.report.done')} onPress={onDone} />
      </Footer>
    </>
  );
}
