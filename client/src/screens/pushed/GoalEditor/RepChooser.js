import {useState} from 'react';
import {Card, ListRow, Sheet} from '../../../components';
import {Initials} from '../../../components/Team/Initials';
import {GOAL_STRINGS, TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {targetsText} from '../../../utils/goalForms';

function RepLine({rep, ...props}) {
  const format = useFormat();
  return (
    <ListRow
      leading={<Initials rep={rep} />}
      title={rep.name}
      subtitle={rep.goal ? targetsText(format, rep.goal) : TEAM_STRINGS.noGoal}
      {...props}
    />
  );
}

// Picks among the plan's reps, who include those with no sales yet.
export function RepChooser({rep, reps, onChange}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card flush>
      <RepLine rep={rep} onPress={reps.length > 1 && (() => setOpen(true))} />
      {isOpen && (
        <Sheet
          flush
          title={GOAL_STRINGS.chooseRep}
          onClose={() => setOpen(false)}>
          {reps.map(option => (
            <RepLine
              key={option.repCode}
              divider
              rep={option}
              onPress={() => {
                setOpen(false);
                onChange(option.repCode);
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
