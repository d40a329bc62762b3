import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {periodText} from '../../../common/periods.js';
import {ENDPOINTS, api} from '../services/api';

// Opening a result asks again, which also tells whether it is only a cached one.
const OPENED = {refetchOnMount: 'always'};

export const useReport = (query, options) =>
  useQuery({
    queryKey: ['report', query],
    queryFn: () => api.get(ENDPOINTS.reports, query),
    ...OPENED,
    ...options,
  });

// One of the several small reports that make up the Reports tab.
export const useOverviewReport = query =>
  useReport(query, {meta: {overview: true}, refetchOnMount: true});

export const useComparison = query =>
  useQuery({
    queryKey: ['compare', query],
    queryFn: () =>
      api.get(ENDPOINTS.compare, {
        ...query,
        a: periodText(query.a),
        b: periodText(query.b),
      }),
    ...OPENED,
  });

export const useLines = query =>
  useInfiniteQuery({
    queryKey: ['lines', query],
    queryFn: ({pageParam}) =>
      api.get(ENDPOINTS.lines, {...query, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });

export const useInvoice = id =>
  useQuery({
    queryKey: ['invoice', id],
    queryFn: () => api.get(ENDPOINTS.invoice(id)),
  });
