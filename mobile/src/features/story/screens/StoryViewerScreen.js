import { useCallback } from 'react';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar.js';
import { Header } from '../../../components/Header.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { useStoriesQuery } from '../../../queries/story/storyQueries.js';
import { ThemeScope } from '../../../theme/ThemeContext.js';
import { radii } from '../../../theme/tokens.js';
import { StoryPlayer } from '../components/StoryPlayer.js';

const storySkeleton = (
  <SkeletonPage>
    <SkeletonBlock width="100%" height={520} borderRadius={radii.lg} />
  </SkeletonPage>
);

/** Opens at `route.params.storyId`, or else at the first unseen story. */
export function StoryViewerScreen({ navigation, route }) {
  const { tournamentId, storyId } = route.params;
  const query = useStoriesQuery(tournamentId);
  // A story can end during the closing transition, and must not then close the screen below.
  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  return (
    <ThemeScope scheme="dark">
      <Screen>
        {query.data ? <FocusedStatusBar isOnDark /> : <Header isModal />}
        <QueryState query={query} skeleton={storySkeleton} hasStaleBanner={false}>
          {(stories) => <StoryPlayer stories={stories} initialStoryId={storyId} onClose={closeViewer} />}
        </QueryState>
      </Screen>
    </ThemeScope>
  );
}
