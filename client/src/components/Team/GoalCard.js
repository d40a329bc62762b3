import {StyleSheet} from 'react-native';
import {MESSAGES} from '../../../../common/messages.js';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {Button, Card, Icon, Row, Stack, Text} from '../index';
import {Stat} from './Stat';
import {GoalBar, StandingBadge} from './standing';

const EARLY_DAYS = 14;

// The [label, cents] pairs that say what is left to do, or how it ended.
function figuresOf({status, remaining, surplus, pace}) {
  if (status === 'met') {
    return [[TEAM_STRINGS.overBy, surplus]];
  }
  if (!pace) {
    const isOver = status === 'missed';
    return [
      [isOver ? TEAM_STRINGS.shortBy : TEAM_STRINGS.remaining, remaining],
    ];
  }
  return [
    [
      status === 'ahead' ? TEAM_STRINGS.aheadBy : TEAM_STRINGS.behindBy,
      Math.abs(pace.aheadBy),
    ],
    [TEAM_STRINGS.remaining, remaining],
    [TEAM_STRINGS.perWeek, pace.perWeek],
  ];
}

function paceMethod(format, {pace, status}, clock, today) {
  const asOf = format.dayInYear(clock.asOf);
  const method = TEAM_STRINGS.paceMethod(
    clock,
    clock.asOf < today ? TEAM_STRINGS.newestInvoice(asOf) : asOf,
    format.money(pace.expected),
  );
  return clock.daysElapsed < EARLY_DAYS && status !== 'met'
    ? `${method} ${TEAM_STRINGS.earlyDays}`
    : method;
}

// `action` is {title, onPress}, for those who may set goals.
export function NoGoalCard({action}) {
  return (
    <Card>
      <Row gap="md" wrap>
        <Icon name="flag-outline" size={28} color="muted" />
        <Stack gap="xs" style={styles.message}>
          <Text variant="section">{MESSAGES.noGoal}</Text>
          {!action && (
            <Text color="muted">{TEAM_STRINGS.managerSetsGoals}</Text>
          )}
        </Stack>
        {action && <Button compact icon="plus" {...action} />}
      </Row>
    </Card>
  );
}

export function GoalCard({
  title,
  target,
  standing,
  clock,
  note,
  action,
  children,
}) {
  const format = useFormat();
  const {today} = useSession();
  return (
    <Card
      icon="flag-checkered"
      title={title}
      action={action && <Button compact variant="plain" {...action} />}>
      <Row spread wrap>
        <Text variant="header" digits>
          {format.money(target)}
        </Text>
        <StandingBadge standing={standing} />
      </Row>
      <GoalBar
        standing={standing}
        clock={clock}
        label={TEAM_STRINGS.pctOfGoal}
      />
      <Row wrap>
        {figuresOf(standing).map(([label, cents]) => (
          <Stat
            key={label}
            label={label}
            value={format.money(cents)}
            short={format.shortMoney(cents)}
          />
        ))}
      </Row>
      {children}
      {standing.pace && (
        <Text variant="caption" color="muted">
          {paceMethod(format, standing, clock, today)}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});
