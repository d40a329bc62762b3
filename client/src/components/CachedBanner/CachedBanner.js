import {OFFLINE_STRINGS} from '../../constants/strings/exports';
import {STRINGS} from '../../constants/strings/shared';
import {useFormat} from '../../hooks/useFormat';
import {useOffline} from '../../hooks/useOffline';
import {Banner} from '../Banner/Banner';
import {shownData} from '../QueryState/QueryState';

// Says how old a query's data is, whenever it cannot be refreshed.
export function CachedBanner({query}) {
  const format = useFormat();
  const {isOffline} = useOffline();
  const isCached =
    shownData(query) !== undefined &&
    query.dataUpdatedAt > 0 &&
    (isOffline || query.isError);
  const retry = {title: STRINGS.retry, onPress: () => query.refetch()};
  return (
    isCached && (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={OFFLINE_STRINGS.cachedAt(format.dateTime(query.dataUpdatedAt))}
        action={query.isError && !query.isPaused && retry}
      />
    )
  );
}
