import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { radii } from '../../../theme/tokens.js';

const posterSkeleton = (
  <SkeletonPage>
    <SkeletonBlock width="100%" height={440} borderRadius={radii.lg} />
  </SkeletonPage>
);

/** `renderPoster(data)` returns the preview, or a falsy value if its subject no longer exists. */
export function PosterScreen({ query, renderPoster }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header isModal title={t('share.preview')} />
      <QueryState query={query} skeleton={posterSkeleton}>
        {(data) =>
          renderPoster(data) || (
            <EmptyState icon="image-off-outline" title={t('share.goneTitle')} message={t('share.goneMessage')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
