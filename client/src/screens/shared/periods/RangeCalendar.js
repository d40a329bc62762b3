import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {
  monthOf,
  monthStart,
  shiftDays,
  shiftMonths,
} from '../../../../../common/days.js';
import {monthPeriod, periodDays} from '../../../../../common/periods.js';
import {IconButton, Row, Text, Touchable} from '../../../components';
import {PERIODS} from '../../../constants/strings/reports';
import {RADIUS, SIZE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {themedStyles, useColors} from '../../../hooks/useTheme';

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({length: 7}, (_, index) => shiftDays(A_MONDAY, index));

const STEP_ICONS = {
  '-12': 'chevron-double-left',
  '-1': 'chevron-left',
  1: 'chevron-right',
  12: 'chevron-double-right',
};

function Weekdays() {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={styles.week}>
      {WEEK.map(day => (
        <Text
          key={day}
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={1}
          style={styles.grow}>
          {format.weekday(day)}
        </Text>
      ))}
    </View>
  );
}

function Day({date, marking = {}, onPress}) {
  const styles = useStyles();
  const {isEnd, isInside} = marking;
  return (
    <Touchable
      label={useFormat().day(date.dateString)}
      style={[styles.day, isInside && styles.inside, isEnd && styles.end]}
      onPress={() => onPress(date)}>
      <Text
        variant={isEnd ? 'strong' : 'body'}
        color={isEnd ? 'onSolid' : 'ink'}>
        {date.day}
      </Text>
    </Touchable>
  );
}

function marksIn(month, from, to) {
  const days = monthPeriod(month);
  return Object.fromEntries(
    Array.from({length: periodDays(days)}, (_, index) =>
      shiftDays(days.from, index),
    ).map(day => [
      day,
      {isEnd: day === from || day === to, isInside: day > from && day < to},
    ]),
  );
}

// Opens at the month of `focusDay`; give it a new key to move it there again.
export function RangeCalendar({from, to, focusDay, onPick}) {
  const styles = useStyles();
  const format = useFormat();
  const {transparent} = useColors();
  const [firstDay, setFirstDay] = useState(monthStart(focusDay));
  const month = monthOf(firstDay);
  const marks = useMemo(() => marksIn(month, from, to), [month, from, to]);
  const stepButton = months => (
    <IconButton
      icon={STEP_ICONS[months]}
      label={PERIODS.steps[months]}
      color="link"
      onPress={() => setFirstDay(shiftMonths(firstDay, months))}
    />
  );
  return (
    <View style={styles.calendar}>
      <Row style={styles.tight}>
        {stepButton(-12)}
        {stepButton(-1)}
        <Text
          variant="section"
          align="center"
          role="status"
          style={styles.grow}>
          {format.month(month)}
        </Text>
        {stepButton(1)}
        {stepButton(12)}
      </Row>
      <Calendar
        initialDate={firstDay}
        firstDay={1}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={Day}
        markedDates={marks}
        theme={{calendarBackground: transparent, weekVerticalMargin: 1}}
        style={styles.days}
        onDayPress={({dateString}) => onPick(dateString)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // Room for six weeks, so that the arrows stay put from month to month.
  calendar: {minHeight: SIZE.touch + 24 + 6 * (SIZE.touch + 2)},
  days: {paddingLeft: 0, paddingRight: 0},
  tight: {gap: 0},
  week: {flexDirection: 'row', paddingVertical: 4},
  grow: {flex: 1},
  day: {
    width: '100%',
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inside: {backgroundColor: colors.linkSoft},
  end: {backgroundColor: colors.primary, borderRadius: RADIUS.field},
}));
