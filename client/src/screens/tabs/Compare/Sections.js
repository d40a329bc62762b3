import {View} from 'react-native';
import {GAIN_LOSS_CLASSES} from '../../../../../common/figures.js';
import {Button, Card, IconSquare, Row, Stack, Text} from '../../../components';
import {CLASS_LOOKS} from '../../../constants/salesLooks';
import {COMPARE, counted} from '../../../constants/strings/reports';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {themedStyles} from '../../../hooks/useTheme';
import {trendOf} from '../../../utils/trend';
import {Columns, fillsColumn} from '../../shared/Columns';
import {SubjectHeader, SubjectRow, useSubjectShape} from './SubjectTable';

const PAIRS = [
  ['growing', 'declining'],
  ['new', 'lost'],
];

export function SectionHeading({name, section, noun}) {
  const styles = useStyles();
  const format = useFormat();
  const {icon, accent} = CLASS_LOOKS[name];
  return (
    <Row gap="md" wrap style={styles.heading}>
      <IconSquare name={icon} accent={accent} />
      <View style={styles.titles}>
        <Text variant="section" heading={2}>
          {GAIN_LOSS_CLASSES[name]}
        </Text>
        <Text variant="caption" color="muted">
          {counted(format, section.count, noun)}
        </Text>
      </View>
      <Text variant="section" color={trendOf(section.total).color} digits>
        {format.signedMoney(section.total)}
      </Text>
    </Row>
  );
}

function Preview({name, section, noun, onSection, ...rowProps}) {
  const styles = useStyles();
  const format = useFormat();
  const rows = section.rows.slice(0, useLayout().isWide ? 5 : 3);
  return (
    <Card flush style={fillsColumn}>
      <View role="region" aria-label={GAIN_LOSS_CLASSES[name]}>
        <SectionHeading name={name} section={section} noun={noun} />
        {rows.length === 0 ? (
          <Text color="muted" style={styles.none}>
            {COMPARE.none[name]}
          </Text>
        ) : (
          <SubjectHeader shape={rowProps.shape} noun={noun} />
        )}
        {rows.map(row => (
          <View key={`row ${row.key}`} style={styles.divided}>
            <SubjectRow row={row} {...rowProps} />
          </View>
        ))}
        {section.count > rows.length && (
          <Button
            title={COMPARE.showAll(format.number(section.count))}
            variant="plain"
            compact
            style={styles.divided}
            onPress={() => onSection(name)}
          />
        )}
      </View>
    </Card>
  );
}

// The four classes, each with its largest changes.
export function Sections({answer, ...props}) {
  const shape = useSubjectShape(answer, useLayout().isWide ? 0.5 : 1);
  return (
    <Stack>
      {PAIRS.map(names => (
        <Columns key={names[0]}>
          {names.map(name => (
            <Preview
              key={name}
              name={name}
              section={answer[name]}
              shape={shape}
              {...props}
            />
          ))}
        </Columns>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {padding: SPACE.md},
  titles: {flexGrow: 1},
  none: {paddingHorizontal: SPACE.md, paddingBottom: SPACE.md},
  divided: {borderTopWidth: 1, borderColor: colors.hairline},
}));
