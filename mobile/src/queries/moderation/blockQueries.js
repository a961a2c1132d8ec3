import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/Dialog.js';
import { useToast } from '../../components/overlay/Toast.js';
import { mapQuery } from '../core/combineQueries.js';
import { getUserPath } from '../core/paths.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useQueueEntries } from '../queue/useQueueState.js';
import { useSession } from '../session/SessionContext.js';

const getBlocksPath = (userId) => `${getUserPath(userId)}/blocks`;

function useBlocksQuery() {
  const { user } = useSession();
  return useLiveQuery({ path: getBlocksPath(user.id) }, { enabled: !user.isGuest });
}

/** The `Set` of users whom this user has blocked, queued blocks included. It hides stored data until the server does. */
export function useBlockedUserIds() {
  const blocks = useBlocksQuery().data;
  return useMemo(() => new Set(blocks?.map(({ blockedId }) => blockedId)), [blocks]);
}

/** The user's blocks, newest first, each with the blocked user's `name` and `playerId` where they are known. */
export function useBlockedUsersQuery() {
  const blocksQuery = useBlocksQuery();
  const namesQuery = useCommandQuery('listBlockedUsers', {}, { staleTime: 0 });
  const entries = useQueueEntries();

  function attachName(block) {
    const queuedEntry = entries.find((entry) => entry.write?.fields?.blockedId === block.blockedId);
    const blockedUser = namesQuery.data?.find(({ userId }) => userId === block.blockedId);
    return { ...block, name: blockedUser?.name ?? queuedEntry?.label.values.name, playerId: blockedUser?.playerId };
  }

  // The cached names can predate a block.
  const isNameMissing = blocksQuery.data?.some(
    ({ blockedId }) => !namesQuery.data?.some(({ userId }) => userId === blockedId),
  );
  const isFetchingNames = namesQuery.isFetching && !namesQuery.isFetchedAfterMount && isNameMissing;
  const blocks =
    namesQuery.isLoading || isFetchingNames
      ? undefined
      : blocksQuery.data?.map(attachName).sort((first, second) => second.createdAt - first.createdAt);
  return {
    ...mapQuery(blocksQuery, blocks),
    refetch: () => Promise.all([blocksQuery.refetch(), namesQuery.refetch()]),
  };
}

/** Both actions take `{ userId, name }`, work offline, and report their outcome in a toast. */
export function useBlockActions() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { enqueueWrite } = useQueuedEdits();
  const { showToast, showErrorToast } = useToast();
  const confirmAction = useConfirmation();

  async function writeBlock({ userId, name, fields, textKey }) {
    try {
      const label = { key: `${textKey}.queueLabel`, values: { name } };
      await enqueueWrite({ path: `${getBlocksPath(user.id)}/${userId}`, fields, label });
      showToast(t(`${textKey}.done`, { name }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmBlock({ userId, name }) {
    const isConfirmed = await confirmAction({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
    });
    if (!isConfirmed) return;
    const fields = { blockerId: user.id, blockedId: userId, createdAt: Date.now() };
    await writeBlock({ userId, name, fields, textKey: 'moderation.block' });
  }

  const unblockUser = ({ userId, name }) => writeBlock({ userId, name, fields: null, textKey: 'moderation.unblock' });

  return { confirmBlock, unblockUser };
}
