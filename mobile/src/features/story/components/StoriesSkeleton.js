import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { Column, Row } from '../../../components/Stack.js';
import { radii } from '../../../theme/tokens.js';
import { TILE_COLUMN_COUNT } from './StoryTile.js';

export function StoriesSkeleton() {
  return (
    <SkeletonPage>
      <SkeletonBlock width="100%" height={96} borderRadius={radii.lg} />
      <SkeletonBlock width="100%" height={48} borderRadius={radii.md} />
      <Row gap="sm">
        {Array.from({ length: TILE_COLUMN_COUNT }, (_, index) => (
          <Column key={index} isFlexible>
            <SkeletonBlock width="100%" height={184} borderRadius={radii.md} />
          </Column>
        ))}
      </Row>
    </SkeletonPage>
  );
}
