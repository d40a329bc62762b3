import {View} from 'react-native';
import {parseSort} from '../../../../../common/sorting.js';
import {Icon, Row, Text, Touchable} from '../../../components';
import {REPORTS} from '../../../constants/strings/reports';
import {useTableStyles} from './tableShape';

// Names start from A, and figures from the largest; a second tap turns it round.
const nextSort = (column, sort) => {
  const first = column === 'label' ? column : `-${column}`;
  const turned = column === 'label' ? `-${column}` : column;
  return sort === first ? turned : first;
};

function Heading({column, label, sort, onSort, style}) {
  const sorted = parseSort(sort);
  const isSorted = sorted.column === column;
  return (
    <Touchable
      label={
        isSorted
          ? REPORTS.sorted(label, sorted.descending)
          : REPORTS.sortBy(label)
      }
      style={style}
      onPress={() => onSort(nextSort(column, sort))}>
      <Row gap="xs">
        {isSorted && (
          <Icon
            name={sorted.descending ? 'arrow-down' : 'arrow-up'}
            size={14}
            color="link"
          />
        )}
        <Text variant="label" color={isSorted ? 'link' : 'muted'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

function PlainHeading({label, style}) {
  const styles = useTableStyles();
  return (
    <View style={[style, styles.plainHeading]}>
      <Text variant="label" color="muted">
        {label}
      </Text>
    </View>
  );
}

// `name`, `badge` and the three `cells` are {column, label}. Without `onSort`
// it only names the amounts.
export function TableHeader({shape, name, cells, badge, ...sorting}) {
  const styles = useTableStyles();
  const {layout} = shape;
  const Cell = sorting.onSort ? Heading : PlainHeading;
  const isLine = layout === 'line';
  const hasNameLine = isLine || Boolean(sorting.onSort);
  const amounts = cells.map(cell => (
    <Cell
      key={cell.column}
      {...cell}
      {...sorting}
      style={[
        styles.cell,
        isLine ? styles.lineCell : styles.gridCell,
        shape.cell,
      ]}
    />
  ));
  return (
    <View>
      {hasNameLine && (
        <View style={styles.line}>
          <Cell {...name} {...sorting} style={styles.name} />
          {isLine && amounts}
          {badge && (
            <Cell {...badge} {...sorting} style={[styles.cell, shape.badge]} />
          )}
          <View style={styles.menu} />
        </View>
      )}
      {!isLine && (hasNameLine || layout === 'grid') && (
        <View style={[styles.cells, !hasNameLine && styles.onlyLine]}>
          {amounts}
        </View>
      )}
    </View>
  );
}
