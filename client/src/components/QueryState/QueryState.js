import {MESSAGES} from '../../../../common/messages.js';
import {STRINGS} from '../../constants/strings/shared';
import {Banner} from '../Banner/Banner';
import {EmptyState, Loading} from './EmptyState';

export const NoAccess = () => (
  <EmptyState icon="lock-outline" message={MESSAGES.forbidden} />
);

// What a query may show: a failed refresh keeps its data, a refusal does not.
export const shownData = query =>
  query.error?.kind === 'forbidden' ? undefined : query.data;

// Shows `children(data)`, or the state that stands in its way.
export function QueryState({query, isEmpty, empty, children}) {
  const data = shownData(query);
  const retry = {title: STRINGS.retry, onPress: () => query.refetch()};
  if (data !== undefined) {
    return isEmpty?.(data) ? (
      <EmptyState {...empty} />
    ) : (
      (children?.(data) ?? null)
    );
  }
  if (query.isPaused) {
    return <EmptyState icon="wifi-off" message={STRINGS.offlineBlocked} />;
  }
  if (query.error?.kind === 'forbidden') {
    return <NoAccess />;
  }
  if (query.error) {
    return (
      <Banner tone="negative" message={query.error.message} action={retry} />
    );
  }
  return <Loading />;
}
