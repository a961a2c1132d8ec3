import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { radii } from '../../../theme/tokens.js';
import { SkeletonRows } from './SkeletonRows.js';

export function StatsSkeleton() {
  return (
    <SkeletonPage>
      <SkeletonBlock width="100%" height={48} borderRadius={radii.md} />
      <SkeletonBlock width="100%" height={240} borderRadius={radii.lg} />
      <SkeletonRows rowCount={2} leadingSize={40} />
    </SkeletonPage>
  );
}
