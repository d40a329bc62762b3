import {Card, Icon, ListRow, QueryState} from '../../../components';
import {GOAL_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useGoalHistory} from '../../../hooks/useGoals';
import {targetsText} from '../../../utils/goalForms';

function iconOf({before, after}) {
  if (!after) {
    return 'flag-remove-outline';
  }
  return before ? 'pencil-outline' : 'flag-plus-outline';
}

export function GoalHistory({repCode, quarter}) {
  const format = useFormat();
  return (
    <QueryState query={useGoalHistory(repCode, quarter)}>
      {({changes}) =>
        changes.length > 0 && (
          <Card flush icon="history" title={GOAL_STRINGS.history}>
            {changes.map((change, index) => (
              <ListRow
                key={changes.length - index}
                divider
                leading={<Icon name={iconOf(change)} color="muted" />}
                title={
                  change.after
                    ? targetsText(format, change.after)
                    : GOAL_STRINGS.deleted
                }
                subtitle={GOAL_STRINGS.byOn(
                  change.byName,
                  format.dateTime(change.at),
                )}
              />
            ))}
          </Card>
        )
      }
    </QueryState>
  );
}
