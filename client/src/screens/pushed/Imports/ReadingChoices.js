import {useState} from 'react';
import {IMPORT_CHOICES} from '../../../../../common/importChoices.js';
import {Card, IconButton, ListRow} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {RangeSheet} from '../../shared/periods/RangeSheet';
import {AnswerSheet} from './AnswerSheet';

const CHOICES = {
  ...IMPORT_CHOICES,
  encoding: {
    label: IMPORTS.encoding,
    answers: Object.entries(IMPORTS.encodings).map(([value, label]) => ({
      value,
      label,
    })),
  },
};

const AUTOMATIC = {value: undefined, label: IMPORTS.automatic};

export function ReadingChoices({options, summary, onChange}) {
  const format = useFormat();
  const {today} = useSession();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const {replacePeriod} = options;
  const shown = name => {
    const value = options[name] ?? summary?.choices[name];
    return (
      CHOICES[name].answers.find(answer => answer.value === value) ?? AUTOMATIC
    ).label;
  };
  return (
    <Card flush icon="tune-variant" title={IMPORTS.reading}>
      {Object.entries(CHOICES).map(([name, {label}]) => (
        <ListRow
          key={name}
          divider
          title={label}
          value={shown(name)}
          onPress={() => setOpen(name)}
        />
      ))}
      <ListRow
        divider
        title={IMPORTS.replace}
        subtitle={IMPORTS.replaceHint}
        value={
          replacePeriod ? format.period(replacePeriod) : IMPORTS.replaceOff
        }
        action={
          replacePeriod && (
            <IconButton
              icon="close"
              label={IMPORTS.keepStored}
              onPress={() => onChange({replacePeriod: undefined})}
            />
          )
        }
        onPress={() => setOpen('replacePeriod')}
      />
      {CHOICES[open] && (
        <AnswerSheet
          title={CHOICES[open].label}
          answers={[AUTOMATIC, ...CHOICES[open].answers]}
          value={options[open]}
          onPick={value => onChange({[open]: value})}
          onClose={close}
        />
      )}
      {open === 'replacePeriod' && (
        <RangeSheet
          period={
            replacePeriod ?? {
              from: summary?.from ?? today,
              to: summary?.to ?? today,
            }
          }
          onApply={period => {
            close();
            onChange({replacePeriod: period});
          }}
          onClose={close}
        />
      )}
    </Card>
  );
}
