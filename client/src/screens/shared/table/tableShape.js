import {useMemo} from 'react';
import {SIZE, SPACE} from '../../../constants/theme';
import {useLayout} from '../../../hooks/useLayout';
import {themedStyles} from '../../../hooks/useTheme';
import {ems} from '../../../utils/textWidth';

const LEAST_NAME = 200;
const LEAST_CELL = 116;
const BADGE = 108;
const PAGE_AND_CARD_MARGINS = 2 * SPACE.lg + 2 * SPACE.md;
const CELL_SIZES = [14, 13, 12];

// How a table of three amounts lays out a row, given its longest amount:
//   line     name and amounts on one line
//   grid     the amounts in three columns under the name
//   stacked  each amount on a line of its own, for large text
// `share` is the part of the page's width that the table has.
export function useTableShape(longestAmount, share = 1) {
  const {textRoom, fontScale} = useLayout();
  return useMemo(() => {
    const room = textRoom * share;
    // With a currency and padding.
    const lineCell = Math.max(
      LEAST_CELL,
      ems(`${longestAmount} USD`) * CELL_SIZES[0] + SPACE.lg,
    );
    const beside = 3 * lineCell + BADGE + SIZE.touch + PAGE_AND_CARD_MARGINS;
    if (room - beside >= LEAST_NAME) {
      return {
        layout: 'line',
        moneyStyle: 'money',
        cell: {width: lineCell * fontScale},
        badge: {width: BADGE * fontScale},
      };
    }
    const cellRoom = (room - PAGE_AND_CARD_MARGINS / fontScale) / 3;
    const fontSize = CELL_SIZES.find(
      size => ems(longestAmount) * size + 3 <= cellRoom,
    );
    return fontSize
      ? {layout: 'grid', moneyStyle: 'amount', text: {fontSize}}
      : {layout: 'stacked', moneyStyle: 'money'};
  }, [textRoom, fontScale, share, longestAmount]);
}

export const longestAmountOf = (format, rows, fields) =>
  format.amount(
    rows.reduce(
      (widest, row) =>
        fields.reduce(
          (most, field) =>
            String(row[field]).length > String(most).length
              ? (row[field] ?? most)
              : most,
          widest,
        ),
      0,
    ),
  );

export const useTableStyles = themedStyles(colors => ({
  line: {flexDirection: 'row'},
  name: {
    flex: 1,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  cells: {
    flexDirection: 'row',
    marginTop: -SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  cell: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  lineCell: {paddingHorizontal: SPACE.sm},
  gridCell: {flex: 1},
  stackedCell: {
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.md,
  },
  menu: {width: SIZE.touch, justifyContent: 'center'},
  plainHeading: {minHeight: 32},
  onlyLine: {marginTop: 0},
  tinted: {backgroundColor: colors.field},
}));
