import {MESSAGES} from '../../../../common/messages.js';
import {Banner, CachedBanner, QueryState} from '../../components';
import {NoInvoices} from './NoInvoices';

export const hasLines = ({lineCount}) =>
  lineCount.current + lineCount.lastYear > 0;

// A report's states and notices, around `children(answer)`.
export function ReportBody({query, report, navigation, children}) {
  const noInvoices = {
    metric: report.metric,
    period: report,
    filters: report.filters,
    onPeriod: periodSpec => navigation.setParams({periodSpec}),
    onFilters: filters => navigation.setParams({filters}),
  };
  return (
    <>
      <CachedBanner query={query} />
      <QueryState query={query}>
        {answer => (
          <>
            {answer.lineCount.current === 0 && (
              <NoInvoices {...noInvoices} asNotice={hasLines(answer)} />
            )}
            {answer.costUnknown && (
              <Banner tone="warning" message={MESSAGES.costUnknown} />
            )}
            {hasLines(answer) && children(answer)}
          </>
        )}
      </QueryState>
    </>
  );
}
