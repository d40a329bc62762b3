import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Row, Stack, Text, Touchable} from '../../../components';
import {LINES} from '../../../constants/strings/reports';
import {SIZE, SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {unbroken} from '../../../utils/textWidth';
import {LineFlags, LineFootnote} from '../../shared/LineParts';
import {NamedAmount} from '../../shared/NamedAmount';

// The last of a metric's fields is the one that its figure sums.
const mainOf = fields => fields[fields.length - 1];

function LineCard({line, fields}) {
  const format = useFormat();
  return (
    <Stack gap="xs" grow>
      <NamedAmount
        variant="strong"
        color="link"
        amount={format.money(line[mainOf(fields)])}>
        {line.invoiceNumber}
        <Text
          variant="caption"
          color="muted">{`  ${unbroken(format.day(line.date))}`}</Text>
      </NamedAmount>
      <Text>{line.description}</Text>
      <Text variant="caption" color="muted">
        {line.customerName}
      </Text>
      <LineFootnote line={line} fields={fields.slice(0, -1)} />
    </Stack>
  );
}

function LineColumns({line, fields}) {
  const format = useFormat();
  return (
    <>
      <View style={styles.invoice}>
        <Text variant="strong">{line.invoiceNumber}</Text>
        <Text variant="caption" color="muted">
          {format.day(line.date)}
        </Text>
      </View>
      <Text style={styles.words}>{line.customerName}</Text>
      <Row wrap gap="xs" style={styles.words}>
        <Text style={styles.shrink}>{line.description}</Text>
        <LineFlags line={line} />
      </Row>
      <Text digits align="right" style={styles.qty}>
        {format.number(line.qty)}
      </Text>
      {fields.map(field => (
        <Text
          key={field}
          digits
          align="right"
          style={styles.amount}
          {...(field === mainOf(fields) && {variant: 'strong', color: 'link'})}>
          {format.money(line[field])}
        </Text>
      ))}
      <Icon name="chevron-right" color="muted" />
    </>
  );
}

export const LineRow = memo(function Line({asColumns, onOpen, ...props}) {
  return (
    <Touchable style={styles.row} onPress={() => onOpen(props.line)}>
      {asColumns ? <LineColumns {...props} /> : <LineCard {...props} />}
    </Touchable>
  );
});

export function LineHeadings({fields}) {
  const heading = (label, style, align) => (
    <Text key={label} variant="label" color="muted" align={align} style={style}>
      {label}
    </Text>
  );
  return (
    <View style={styles.row}>
      {heading(LINES.columns.invoice, styles.invoice)}
      {heading(LINES.columns.customer, styles.words)}
      {heading(LINES.columns.item, styles.words)}
      {heading(LINES.columns.qty, styles.qty, 'right')}
      {fields.map(field =>
        heading(LINES.fields[field], styles.amount, 'right'),
      )}
      <View style={styles.chevron} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  shrink: {flexShrink: 1},
  invoice: {width: 110},
  words: {flex: 1},
  qty: {width: 60},
  amount: {width: 124},
  chevron: {width: 20},
});
