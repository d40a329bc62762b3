import {useFormat} from '../../hooks/useFormat';
import {Banner} from '../Banner/Banner';

export function CachedBanner({query}) {
  const format = useFormat();
  return (
    query.data !== undefined &&
    (query.isPaused || query.isError) && (
      <Banner
        tone="warning"
        icon="wifi-off"
        message={`Cached at ${format.dateTime(query.dataUpdatedAt)}`}
      />
    )
  );
}
