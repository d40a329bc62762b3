import {useState} from 'react';
import {periodDays} from '../../../../../common/periods.js';
import {Banner, Icon, Row, Stack, Text, Touchable} from '../../../components';
import {
  COMPARE,
  DAY_NOUN,
  LINES,
  counted,
} from '../../../constants/strings/reports';
import {SIZE, SPACE, cardSurface} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {themedStyles} from '../../../hooks/useTheme';
import {unbroken} from '../../../utils/textWidth';
import {PeriodSheet} from '../../shared/periods/PeriodSheet';
import {presetLabel} from '../../shared/periods/presets';

const SIDES = LINES.sides.periods;

// A period that needs two lines then breaks between its dates.
const wholeDates = period => period.split(' – ').map(unbroken).join(' – ');

// `specs` are the two periods as chosen, and `periods` their dates.
export function PeriodPair({specs, periods, onChange}) {
  const styles = useStyles();
  const format = useFormat();
  const {isCramped} = useLayout();
  const [editing, setEditing] = useState(null);
  const [daysA, daysB] = [periods.a, periods.b].map(periodDays);
  return (
    <>
      <Stack style={!isCramped && styles.pair}>
        {Object.entries(SIDES).map(([side, label]) => (
          <Touchable
            key={side}
            label={`${label}: ${presetLabel(specs[side])}, ${format.period(periods[side])}`}
            style={[styles.period, !isCramped && styles.half]}
            onPress={() => setEditing(side)}>
            <Row spread>
              <Text variant="label" color="link">
                {label}
              </Text>
              <Icon name="chevron-down" size={16} color="muted" />
            </Row>
            <Text variant="strong">{presetLabel(specs[side])}</Text>
            <Text variant="caption" color="muted">
              {wholeDates(format.period(periods[side]))}
            </Text>
          </Touchable>
        ))}
      </Stack>
      {daysA !== daysB && (
        <Banner
          tone="warning"
          message={COMPARE.unequal(
            counted(format, daysA, DAY_NOUN),
            counted(format, daysB, DAY_NOUN),
          )}
        />
      )}
      {editing && (
        <PeriodSheet
          title={SIDES[editing]}
          value={specs[editing]}
          periodB={editing === 'a' ? periods.b : undefined}
          onChange={spec => onChange({[editing]: spec})}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  pair: {flexDirection: 'row'},
  half: {flex: 1},
  period: {
    ...cardSurface(colors),
    minHeight: SIZE.control,
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
}));
