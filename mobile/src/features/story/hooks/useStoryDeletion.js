import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useDeleteStoryMutation } from '../../../queries/story/storyQueries.js';

/** An author deletes and an organizer removes; only the wording differs. The outcome is shown in a toast. */
export function useStoryDeletion() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { showToast, showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const { mutateAsync } = useDeleteStoryMutation();
  const getTextKey = (story) => (story.authorId === userId ? 'story.delete' : 'story.remove');

  async function deleteStory(story) {
    try {
      await mutateAsync({ tournamentId: story.tournamentId, storyId: story.id });
      showToast(t(`${getTextKey(story)}.done`));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmDeletion(story) {
    const textKey = getTextKey(story);
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
    });
    if (isConfirmed) await deleteStory(story);
  }

  return { deleteStory, confirmDeletion };
}
