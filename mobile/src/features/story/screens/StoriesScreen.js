import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import lockedArtwork from '../../../assets/artwork/stories-locked.svg';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { useRequireAcceptedRules } from '../../../queries/moderation/useRequireAcceptedRules.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useStoryFeedQuery } from '../../../queries/story/storyQueries.js';
import { useCanUpload, useUploads } from '../../../queries/upload/uploadQueries.js';
import { StoriesSkeleton } from '../components/StoriesSkeleton.js';
import { StoryFeed } from '../components/StoryFeed.js';

function LockedStories({ navigation }) {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <EmptyState
        artwork={lockedArtwork}
        title={t('story.locked.title')}
        message={t('story.locked.message')}
        action={{
          label: t('story.locked.register'),
          icon: 'lock-open-variant-outline',
          onPress: () => navigation.navigate('SignIn', { mode: 'register' }),
        }}
      />
    </PageScroll>
  );
}

function UnlockedStories({ navigation, tournamentId }) {
  const query = useStoryFeedQuery(tournamentId, { isFocused: useIsFocused() });
  const uploads = useUploads().filter((upload) => upload.tournamentId === tournamentId);
  const canUpload = useCanUpload();
  const requireAcceptedRules = useRequireAcceptedRules();
  const openComposer = () => requireAcceptedRules(() => navigation.navigate('StoryComposer', { tournamentId }));

  return (
    <QueryState query={query} skeleton={<StoriesSkeleton />}>
      {({ stories, unpublishedStories }) => (
        <StoryFeed
          stories={stories}
          unpublishedStories={unpublishedStories}
          // The listener can deliver a story before the reply that ends its upload.
          uploads={uploads.filter(({ commandId }) => !unpublishedStories.some(({ id }) => id === commandId))}
          onOpen={(storyId) => navigation.navigate('StoryViewer', { tournamentId, storyId })}
          onAdd={canUpload ? openComposer : undefined}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}

export function StoriesScreen({ navigation, route }) {
  const { user } = useSession();
  if (user.isGuest) return <LockedStories navigation={navigation} />;
  return <UnlockedStories navigation={navigation} tournamentId={route.params.tournamentId} />;
}
