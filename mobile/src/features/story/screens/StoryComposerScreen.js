import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import storiesArtwork from '../../../assets/artwork/stories.svg';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { MediaErrorBanner } from '../../../components/MediaErrorBanner.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { useEnqueueUploadMutation, usePickMediaMutation } from '../../../queries/upload/uploadQueries.js';
import { ComposerPreview } from '../components/ComposerPreview.js';
import { MediaSources } from '../components/MediaSources.js';
import { getDiscardDialog } from '../storyTexts.js';

const MAX_SIDE_LENGTH = 1920;

export function StoryComposerScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const tournament = useTournamentQuery(tournamentId).data;
  const pick = usePickMediaMutation(MAX_SIDE_LENGTH);
  const post = useEnqueueUploadMutation();
  const media = pick.data;

  usePreventRemove(Boolean(media) && !post.isPending && !post.isSuccess, async ({ data }) => {
    if (await confirmAction(getDiscardDialog())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (post.isSuccess && navigation.isFocused()) navigation.goBack();
  }, [post.isSuccess, navigation]);

  function clearMedia() {
    pick.reset();
    post.reset();
  }

  return (
    <Screen>
      <Header title={t('story.composer.title')} subtitle={tournament?.name} isModal />
      {media ? (
        <>
          <PageScroll gap="md">
            <ComposerPreview media={media} />
            <Text variant="detail" color="textSecondary" align="center">
              {t('story.composer.audience')}
            </Text>
          </PageScroll>
          <Footer>
            {post.error && <MediaErrorBanner error={post.error} />}
            <Row gap="sm" align="stretch">
              <Button
                variant="secondary"
                label={t('story.composer.replace')}
                disabled={post.isPending}
                maxFontScale={1.4}
                onPress={clearMedia}
              />
              <Button
                label={t('story.composer.post')}
                icon="send"
                maxFontScale={1.4}
                isLoading={post.isPending || post.isSuccess}
                onPress={() => post.mutate({ kind: 'story', tournamentId, ...media })}
                style={styles.postButton}
              />
            </Row>
          </Footer>
        </>
      ) : (
        <PageScroll gap="md">
          <EmptyState
            artwork={storiesArtwork}
            title={t('story.composer.heading')}
            message={t('story.composer.audience')}
          />
          {pick.isPending && <Button variant="text" isLoading label={t('story.composer.preparing')} />}
          {pick.error && <MediaErrorBanner error={pick.error} />}
          <MediaSources disabled={pick.isPending} onPick={pick.mutate} />
        </PageScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ postButton: { flex: 1 } });
