import {memo, useMemo} from 'react';
import {
  GAIN_LOSS_CLASSES,
  REPORT_COLUMNS,
} from '../../../../../common/figures.js';
import {LINES} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {trendOf} from '../../../utils/trend';
import {TableHeader} from '../../shared/table/TableHeader';
import {TableRow} from '../../shared/table/TableRow';
import {longestAmountOf, useTableShape} from '../../shared/table/tableShape';

const COLUMNS = {...LINES.sides.periods, change: REPORT_COLUMNS.change};

export function useSubjectShape(answer, share) {
  const format = useFormat();
  const longest = useMemo(() => {
    const rows = Object.keys(GAIN_LOSS_CLASSES).flatMap(
      name => answer?.[name].rows ?? [],
    );
    const amount = longestAmountOf(format, rows, Object.keys(COLUMNS));
    return amount.replace(/^\D?/, '+');
  }, [format, answer]);
  return useTableShape(longest, share);
}

export function SubjectHeader({shape, noun}) {
  const {currency} = useSession().company;
  const isBare = shape.moneyStyle === 'amount';
  const cells = Object.entries(COLUMNS).map(([column, label]) => ({
    column,
    label: isBare && column === 'change' ? `${label} (${currency})` : label,
  }));
  return <TableHeader shape={shape} name={{label: noun.label}} cells={cells} />;
}

export const SubjectRow = memo(function Subject({row, shape, drill, explore}) {
  const format = useFormat();
  // A lost subject has its lines in period A.
  const open = () => drill.open(row.b === 0 ? 'a' : 'b', row);
  const period = side => ({
    label: COLUMNS[side],
    text: format[shape.moneyStyle](row[side]),
    color: side === 'a' ? 'muted' : 'ink',
    onPress: () => drill.open(side, row),
  });
  const change = {
    label: COLUMNS.change,
    text: format.signedMoney(row.change, shape.moneyStyle),
    color: trendOf(row.change).color,
    isMain: true,
    onPress: open,
  };
  return (
    <TableRow
      shape={shape}
      titles={[row.label]}
      cells={[period('a'), period('b'), change]}
      onPress={open}
      onExplore={title => explore(row, title)}
    />
  );
});
