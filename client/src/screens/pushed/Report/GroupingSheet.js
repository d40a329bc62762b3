import {useState} from 'react';
import {GROUPINGS} from '../../../../../common/groupings.js';
import {Button, ChipChoice, FieldFrame, Sheet} from '../../../components';
import {REPORTS} from '../../../constants/strings/reports';

const NOTHING = '';

function Level({label, except, value, onChange}) {
  const options = [
    ...Object.entries(GROUPINGS)
      .filter(([name]) => name !== except)
      .map(([name, grouping]) => ({value: name, label: grouping.label})),
    {value: NOTHING, label: REPORTS.nothing},
  ];
  return (
    <FieldFrame label={label}>
      <ChipChoice
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

export function GroupingSheet({value, onChange, onClose}) {
  const [[first = NOTHING, second = NOTHING], setGroupings] = useState(value);
  const choose = (...names) =>
    setGroupings([...new Set(names)].filter(Boolean));
  return (
    <Sheet
      title={REPORTS.groupings}
      footer={
        <Button
          title={REPORTS.apply}
          onPress={() => onChange([first, second].filter(Boolean))}
        />
      }
      onClose={onClose}>
      <Level
        label={REPORTS.groupBy}
        value={first}
        onChange={name => choose(name, name && second)}
      />
      <Level
        label={REPORTS.thenBy}
        except={first}
        value={second}
        onChange={name => choose(first, name)}
      />
    </Sheet>
  );
}
