import {useMemo} from 'react';
import {sortRows} from '../../../../../common/sorting.js';
import {shownData} from '../../../components';
import {useReport} from '../../../hooks/useSales';

const NO_ROWS = [];

// A whole report is sorted here. One that was cut is sorted by the server,
// because other rows then make the cut; `resort` is that call while it is due.
export function useSortedReport(report, sort) {
  const query = useReport(report);
  const answer = shownData(query);
  const needsServer = Boolean(sort && answer?.truncated);
  const sortedQuery = useReport(
    {...report, sort: sort ?? null},
    {enabled: needsServer},
  );
  const serverRows = sortedQuery.data?.rows;
  const rows = useMemo(() => {
    if (needsServer) {
      return serverRows ?? NO_ROWS;
    }
    const unsorted = answer?.rows ?? NO_ROWS;
    return sort ? sortRows(unsorted, sort, report.groupBy) : unsorted;
  }, [answer, needsServer, serverRows, sort, report]);
  return {
    query,
    answer,
    rows,
    resort: needsServer && !serverRows && sortedQuery,
  };
}
