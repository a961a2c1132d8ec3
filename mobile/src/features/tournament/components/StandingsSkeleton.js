import { SkeletonPage } from '../../../components/Skeleton.js';
import { SkeletonRows } from './SkeletonRows.js';

export function StandingsSkeleton() {
  return (
    <SkeletonPage>
      <SkeletonRows rowCount={8} leadingSize={26} />
    </SkeletonPage>
  );
}
