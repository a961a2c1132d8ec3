import { listStoryActions } from '@cupside/domain';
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
  const rowsByAction = {
    report: {
      icon: 'flag-outline',
      title: t('story.viewer.report'),
      caption: t('story.viewer.reportCaption'),
      onPress: reportStory,
    },
    block: {
      icon: 'account-cancel-outline',
      title: t('story.viewer.block', { name: author.name }),
      trailing: null,
      onPress: () => runWhileBusy(() => confirmBlock(author)),
    },
    delete: { ...deletion, title: t('story.delete.action') },
    remove: { ...deletion, title: t('story.remove.action') },
  };
  const actions = listStoryActions({ story, userId, isOrganizer });
  return {
    isBusy,
    menuActions: actions.map((action) => rowsByAction[action]),
    reportStory: actions.includes('report') ? reportStory : undefined,
  };
}
