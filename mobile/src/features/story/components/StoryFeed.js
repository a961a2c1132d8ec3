import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import storiesArtwork from '../../../assets/artwork/stories.svg';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageList, PageScroll } from '../../../components/PageScroll.js';
import { Section } from '../../../components/Section.js';
import { Column } from '../../../components/Stack.js';
import { useNow } from '../../../components/useNow.js';
import { spacing } from '../../../theme/tokens.js';
import { OwnPosts } from './OwnPosts.js';
import { StoryTile, TILE_COLUMN_COUNT } from './StoryTile.js';
import { WatchCard } from './WatchCard.js';

/** `onOpen(storyId?)` opens the viewer. Without `onAdd`, no upload is offered. */
export function StoryFeed({ stories, unpublishedStories, uploads, onOpen, onAdd, onRefresh }) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const hasStories = stories.length > 0;
  const hasOwnPosts = uploads.length + unpublishedStories.length > 0;
  const addAction = onAdd && { label: t('story.add'), icon: 'camera-plus-outline', onPress: onAdd };

  if (!hasStories && !hasOwnPosts) {
    return (
      <PageScroll onRefresh={onRefresh}>
        <EmptyState
          artwork={storiesArtwork}
          title={t('story.empty.title')}
          message={t(onAdd ? 'story.empty.message' : 'story.empty.withoutUpload')}
          action={addAction}
        />
      </PageScroll>
    );
  }
  return (
    <PageList
      data={[...stories].reverse()}
      numColumns={TILE_COLUMN_COUNT}
      columnWrapperStyle={styles.tileRow}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StoryTile story={item} now={now} onPress={() => onOpen(item.id)} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column gap="lg">
          <Column gap="sm">
            {hasStories && <WatchCard stories={stories} onPress={() => onOpen()} />}
            {addAction && <Button variant="secondary" isCompact {...addAction} />}
          </Column>
          {hasOwnPosts && <OwnPosts uploads={uploads} stories={unpublishedStories} />}
          {hasStories && <Section title={t('story.latest')} detail={t('story.count', { count: stories.length })} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ tileRow: { marginHorizontal: -spacing.xs } });
