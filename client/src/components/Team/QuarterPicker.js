import {useState} from 'react';
import {quarterClock} from '../../../../common/goals.js';
import {
  quarterOf,
  quarterPeriod,
  shiftQuarters,
} from '../../../../common/quarters.js';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {RADIUS, SIZE, SPACE} from '../../constants/theme';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {useSession} from '../../hooks/useSession';
import {themedStyles} from '../../hooks/useTheme';
import {
  Button,
  ChoiceRow,
  Icon,
  IconButton,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../index';

function QuarterSheet({quarter, onChoose, onClose}) {
  const format = useFormat();
  const running = quarterOf(useSession().today);
  const [year, setYear] = useState(Number(quarter.slice(0, 4)));
  return (
    <Sheet
      flush
      title={TEAM_STRINGS.chooseQuarter}
      onClose={onClose}
      footer={
        <Button
          compact
          variant="secondary"
          title={TEAM_STRINGS.thisQuarter}
          onPress={() => onChoose(running)}
        />
      }>
      <Row spread style={useStyles().years}>
        <IconButton
          icon="chevron-left"
          label={TEAM_STRINGS.previousYear}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section">{year}</Text>
        <IconButton
          icon="chevron-right"
          label={TEAM_STRINGS.nextYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      {[1, 2, 3, 4].map(number => {
        const option = `${year}-Q${number}`;
        return (
          <ChoiceRow
            key={option}
            isChosen={option === quarter}
            title={TEAM_STRINGS.quarter(option)}
            detail={format.period(quarterPeriod(option))}
            onPress={() => onChoose(option)}
          />
        );
      })}
    </Sheet>
  );
}

export function QuarterPicker({quarter, onChange}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const [isOpen, setOpen] = useState(false);
  const clock = quarterClock(quarter, useSession());
  const label = TEAM_STRINGS.quarter(quarter);
  return (
    <Row gap="xs" style={[styles.track, isWide && styles.wide]}>
      <IconButton
        icon="chevron-left"
        label={TEAM_STRINGS.previousQuarter}
        onPress={() => onChange(shiftQuarters(quarter, -1))}
      />
      <Touchable
        aria-haspopup="dialog"
        style={styles.chosen}
        onPress={() => setOpen(true)}>
        <Text variant="section">{label}</Text>
        <Text variant="caption" color="muted">
          {clock.state === 'running'
            ? TEAM_STRINGS.dayOf(clock)
            : TEAM_STRINGS.states[clock.state]}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={TEAM_STRINGS.nextQuarter}
        onPress={() => onChange(shiftQuarters(quarter, 1))}
      />
      {isOpen && (
        <QuarterSheet
          quarter={quarter}
          onClose={() => setOpen(false)}
          onChoose={chosen => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  track: {borderRadius: RADIUS.field, backgroundColor: colors.track},
  wide: {alignSelf: 'flex-start', minWidth: 340},
  chosen: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
  years: {paddingHorizontal: SPACE.sm},
}));
