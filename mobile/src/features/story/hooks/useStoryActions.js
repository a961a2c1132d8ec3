import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockActions } from '../../../queries/moderation/blockQueries.js';
import { useOpenReport } from '../../../queries/moderation/reportQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useStoryDeletion } from './useStoryDeletion.js';

/** What the viewer's menu offers for `story`. `isBusy` holds while an action waits for a confirmation or a reply. */
export function useStoryActions(story) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const { userId } = useSession();
  const isOrganizer = useIsOrganizer(story.tournamentId);
  const { confirmBlock } = useBlockActions();
  const { confirmDeletion } = useStoryDeletion();
  const [isBusy, setIsBusy] = useState(false);
  const author = { userId: story.authorId, name: story.author.name };

  async function runWhileBusy(runAction) {
    setIsBusy(true);
    await runAction();
    setIsBusy(false);
  }

  function reportStory() {
    openReport({ targetType: story.mediaType, targetId: story.id, tournamentId: story.tournamentId, ...author });
  }

  const deletion = {
    icon: 'trash-can-outline',
    tone: 'error',
    trailing: null,
    onPress: () => runWhileBusy(() => confirmDeletion(story)),
  };
  if (story.authorId === userId) return { isBusy, menuActions: [{ ...deletion, title: t('story.delete.action') }] };

  const menuActions = [
    {
      icon: 'flag-outline',
      title: t('story.viewer.report'),
      caption: t('story.viewer.reportCaption'),
      onPress: reportStory,
    },
    {
      icon: 'account-cancel-outline',
      title: t('story.viewer.block', { name: author.name }),
      trailing: null,
      onPress: () => runWhileBusy(() => confirmBlock(author)),
    },
    isOrganizer && { ...deletion, title: t('story.remove.action') },
  ];
  return { isBusy, menuActions, reportStory };
}
