import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { radii } from '../../../theme/tokens.js';
import { SkeletonRows } from './SkeletonRows.js';

export function MatchSkeleton() {
  return (
    <SkeletonPage>
      <SkeletonBlock width="100%" height={180} borderRadius={radii.lg} />
      <SkeletonRows rowCount={4} leadingSize={26} />
    </SkeletonPage>
  );
}
