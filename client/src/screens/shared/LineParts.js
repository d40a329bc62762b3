import {Badge, Row, Text} from '../../components';
import {LINES} from '../../constants/strings/reports';
import {useFormat} from '../../hooks/useFormat';
import {unbroken} from '../../utils/textWidth';

export function LineFlags({line}) {
  return (
    <>
      {line.isReturn && <Badge title={LINES.return} tone="negative" />}
      {line.promoAmount !== 0 && (
        <Badge title={LINES.promotion} tone="warning" />
      )}
    </>
  );
}

// A line's quantity, then the amounts named in `fields`, then its flags.
export function LineFootnote({line, fields}) {
  const format = useFormat();
  const facts = [
    LINES.qty(format.number(line.qty), line.unit),
    ...fields.map(
      field => `${LINES.fields[field]} ${format.money(line[field])}`,
    ),
  ];
  return (
    <Row wrap spread>
      {' '}
      <Text variant="caption" color="muted">
        {facts.map(unbroken).join(' · ')}
      </Text>
      <Row gap="xs">
        <LineFlags line={line} />
      </Row>
    </Row>
  );
}
