import {GROUPINGS} from '../../../../../common/groupings.js';
import {
  CachedBanner,
  Card,
  HeroCard,
  ListRow,
  QueryState,
  Stack,
  Text,
  shownData,
} from '../../../components';
import {GROUPING_ICONS} from '../../../constants/salesLooks';
import {
  INVOICE,
  LINES,
  LINE_NOUN,
  counted,
} from '../../../constants/strings/reports';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useInvoice} from '../../../hooks/useSales';
import {themedStyles} from '../../../hooks/useTheme';
import {Columns, fillsColumn} from '../../shared/Columns';
import {FactRow} from '../../shared/FactRow';
import {LineFootnote} from '../../shared/LineParts';
import {NamedAmount} from '../../shared/NamedAmount';
import {TablePage} from '../../shared/table/TablePage';

const PARTIES = {customer: 'indigo', rep: 'purple', area: 'teal'};
const NO_LINES = [];

const TOTAL_LABELS = {
  returns: INVOICE.returns,
  promoAmount: INVOICE.promotions,
  cost: LINES.fields.cost,
  grossProfit: LINES.fields.grossProfit,
  netAmount: LINES.fields.netAmount,
};

function Heading({invoice}) {
  const format = useFormat();
  return (
    <Columns>
      <HeroCard
        icon="receipt-text-outline"
        title={`${INVOICE.types[invoice.type]} ${invoice.number}`}
        caption={format.day(invoice.date)}
        value={format.money(invoice.totals.netAmount)}
        pill={counted(format, invoice.lines.length, LINE_NOUN)}
      />
      <Card flush style={fillsColumn}>
        {Object.entries(PARTIES).map(([name, accent], index) => {
          const {key, label} = invoice[name];
          return (
            <ListRow
              key={name}
              divider={index > 0}
              icon={GROUPING_ICONS[name]}
              accent={accent}
              title={label}
              subtitle={[GROUPINGS[name].label, key !== label && key]
                .filter(Boolean)
                .join(' · ')}
            />
          );
        })}
      </Card>
    </Columns>
  );
}

function InvoiceLine({line, isSought}) {
  const styles = useStyles();
  const format = useFormat();
  const fields = [
    line.promoAmount !== 0 && 'promoAmount',
    'cost' in line && 'cost',
  ].filter(Boolean);
  return (
    <Stack gap="xs" style={[styles.line, isSought && styles.sought]}>
      <NamedAmount
        variant="strong"
        color="link"
        amount={format.money(line.netAmount)}>
        {line.description}
      </NamedAmount>
      {line.sku ? (
        <Text
          variant="caption"
          color="muted">{`${line.sku} · ${line.brand}`}</Text>
      ) : null}
      <LineFootnote line={line} fields={fields} />
    </Stack>
  );
}

// Zero returns and promotions are left out, and so is cost for a rep.
function Totals({totals}) {
  const styles = useStyles();
  const format = useFormat();
  const isShown = field =>
    ['returns', 'promoAmount'].includes(field)
      ? totals[field] !== 0
      : field in totals;
  return (
    <Card icon="sigma" title={INVOICE.totals} style={styles.totals}>
      {Object.keys(TOTAL_LABELS)
        .filter(isShown)
        .map(field => {
          const isNet = field === 'netAmount';
          return (
            <FactRow
              key={field}
              label={TOTAL_LABELS[field]}
              value={format.money(totals[field])}
              isTotal={isNet}
              style={isNet && styles.net}
            />
          );
        })}
    </Card>
  );
}

export function InvoiceScreen({route: {params}}) {
  const query = useInvoice(params.id);
  const invoice = shownData(query);
  const lines = invoice?.lines ?? NO_LINES;
  return (
    <TablePage
      title={INVOICE.types[invoice?.type ?? 'sale']}
      rows={lines}
      renderRow={line => (
        <InvoiceLine
          line={line}
          isSought={lines.length > 1 && String(line.lineNo) === params.line}
        />
      )}
      footer={invoice && <Totals totals={invoice.totals} />}>
      <CachedBanner query={query} />
      <QueryState query={query}>
        {() => <Heading invoice={invoice} />}
      </QueryState>
    </TablePage>
  );
}

const useStyles = themedStyles(colors => ({
  line: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
  sought: {
    backgroundColor: colors.hover,
    borderLeftWidth: 3,
    borderColor: colors.chart.current,
    paddingLeft: SPACE.lg - 3,
  },
  totals: {marginTop: SPACE.md},
  net: {paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.hairline},
}));
