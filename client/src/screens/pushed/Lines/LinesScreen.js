import {useCallback, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {MESSAGES} from '../../../../../common/messages.js';
import {METRICS} from '../../../../../common/metrics.js';
import {periodText} from '../../../../../common/periods.js';
import {
  Banner,
  Button,
  CachedBanner,
  EmptyState,
  QueryState,
  ReportActions,
  Segmented,
  Stack,
  Text,
  shownData,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {LINES, PERIODS} from '../../../constants/strings/reports';
import {STRINGS} from '../../../constants/strings/shared';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useLines} from '../../../hooks/useSales';
import {linesParams} from '../../shared/paramSchemas';
import {TablePage} from '../../shared/table/TablePage';
import {withParams} from '../../shared/withParams';
import {LineHeadings, LineRow} from './LineRow';
import {LinesHeading} from './LinesHeading';
import {NextSteps} from './NextSteps';

const ROOM_BEFORE_AMOUNTS = 620;
const ROOM_PER_AMOUNT = 130;

// A figure comes as one of a pair, and a change is proven only by both.
function SideSwitcher({params, onChange}) {
  const labels = LINES.sides[params.pair];
  return (
    <Segmented
      label={PERIODS.period}
      options={Object.entries(labels).map(([value, label]) => ({value, label}))}
      value={periodText(params) === periodText(params.b) ? 'b' : 'a'}
      onChange={side => onChange(params[side])}
    />
  );
}

function Paging({query, shown, count}) {
  const format = useFormat();
  const loadMore = () => query.fetchNextPage({cancelRefetch: false});
  return (
    <Stack style={styles.paging}>
      <Text variant="caption" color="muted" align="center" role="status">
        {LINES.shown(format.number(shown), format.number(count))}
      </Text>
      {query.isFetchNextPageError ? (
        <Banner
          tone="negative"
          message={query.error.message}
          action={{title: STRINGS.retry, onPress: loadMore}}
        />
      ) : (
        query.hasNextPage && (
          <Button
            title={LINES.loadMore}
            variant="secondary"
            compact
            loading={query.isFetchingNextPage}
            onPress={loadMore}
          />
        )
      )}
    </Stack>
  );
}

function Lines({params, navigation}) {
  const {pair, a, b, ...figure} = params;
  const {metric, from, to, filters} = figure;
  const query = useLines(figure);
  const pages = shownData(query)?.pages;
  const lines = useMemo(
    () => pages?.flatMap(page => page.lines) ?? [],
    [pages],
  );
  const fields = METRICS[metric].lineFields;
  const asColumns =
    useLayout().textRoom >=
    ROOM_BEFORE_AMOUNTS + ROOM_PER_AMOUNT * fields.length;
  const periods =
    pair === 'periods'
      ? {periodSpec: b, baseline: a}
      : {periodSpec: {from, to}};
  const hasLines = lines.length > 0;

  const openInvoice = useCallback(
    line =>
      navigation.push(ROUTES.invoice, {
        id: String(line.invoiceId),
        line: String(line.lineNo),
      }),
    [navigation],
  );
  const renderRow = useCallback(
    line => (
      <LineRow
        line={line}
        fields={fields}
        asColumns={asColumns}
        onOpen={openInvoice}
      />
    ),
    [fields, asColumns, openInvoice],
  );

  return (
    <TablePage
      title={LINES.title}
      action={hasLines && <ReportActions spec={{kind: 'lines', ...figure}} />}
      header={hasLines && asColumns && <LineHeadings fields={fields} />}
      rows={lines}

      renderRow={renderRow}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetching &&
        !query.isError &&
        query.fetchNextPage()
      }
      footer={
        hasLines && (
          <Paging query={query} shown={lines.length} count={pages[0].count} />
        )
      }>
      {pair && (
        <SideSwitcher
          params={params}
          onChange={period => navigation.setParams(period)}
        />
      )}
      {!query.isFetchNextPageError && <CachedBanner query={query} />}
      <QueryState query={query}>
        {() => (
          <>
            <LinesHeading figure={figure} firstPage={pages[0]}>
              <NextSteps scope={{metric, filters, ...periods}} />
            </LinesHeading>
            {!hasLines && <EmptyState message={MESSAGES.noInvoices} />}
          </>
        )}
      </QueryState>
    </TablePage>
  );
}

export const LinesScreen = withParams(linesParams, Lines);

const styles = StyleSheet.create({paging: {paddingTop: SPACE.md}});
