import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../adapters/useIsOnline.js';
import { NETWORK_ERROR_CODE } from '../api/ApiError.js';
import { getErrorMessage } from '../i18n/errorMessages.js';
import { formatDayAndTime } from '../i18n/formatDates.js';
import { Banner } from './Banner.js';
import { EmptyState } from './EmptyState.js';
import { PageScroll } from './PageScroll.js';
import { ListSkeleton } from './Skeleton.js';

/** Whether `query` shows stored data, or none, because the server cannot be reached. */
export function useIsQueryOffline(query) {
  const isOnline = useIsOnline();
  return query.error ? query.error.code === NETWORK_ERROR_CODE : !isOnline;
}

export function StaleDataBanner({ query, isFullWidth = true }) {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);
  if (!isOffline && !query.error) return null;
  return (
    <Banner
      isFullWidth={isFullWidth}
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline' : 'common.notUpdated')}
      message={t('common.lastUpdated', { time: formatDayAndTime(query.dataUpdatedAt) })}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}

/** The loading, error and offline states of every data screen. `children` renders the data. */
export function QueryState({ query, skeleton = <ListSkeleton />, hasStaleBanner = true, children }) {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);

  if (query.data !== undefined && query.error?.code !== 'permission-denied') {
    return (
      <>
        {hasStaleBanner && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!isOffline && !query.error) return skeleton;
  return (
    <PageScroll onRefresh={query.refetch}>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'whistle-outline'}
        title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
        message={isOffline ? t('common.nothingCached') : getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    </PageScroll>
  );
}
