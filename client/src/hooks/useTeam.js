import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import {ENDPOINTS, api} from '../services/api';
import {useOffline} from './useOffline';

export const useTeam = quarter =>
  useQuery({
    queryKey: ['team', quarter],
    queryFn: () => api.get(ENDPOINTS.team, {quarter}),
  });

export const useRepQuarter = (repCode, quarter) =>
  useQuery({
    queryKey: ['team', quarter, repCode],
    queryFn: () => api.get(ENDPOINTS.teamRep(repCode), {quarter}),
  });

// The rep's page brings the first page of the list as it stands by default.
export function usePlacements(repQuery, listing) {
  const {repCode, quarter, placementsPage} = repQuery.data ?? {};
  const {isOffline} = useOffline();
  const isDefault = listing.groupBy === 'customer' && listing.q === '';
  return useInfiniteQuery({
    queryKey: ['placements', quarter, repCode, listing],
    queryFn: ({pageParam: cursor}) =>
      api.get(ENDPOINTS.placements(repCode), {quarter, ...listing, cursor}),
    enabled: repCode !== undefined,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Offline, the rows of an earlier search would stay and pass for this one's.
    placeholderData: isOffline ? undefined : keepPreviousData,
    ...(placementsPage &&
      isDefault && {
        initialData: {pages: [placementsPage], pageParams: [null]},
        initialDataUpdatedAt: repQuery.dataUpdatedAt,
      }),
  });
}
