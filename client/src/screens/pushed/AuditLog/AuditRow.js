import {AUDIT_ACTIONS, topicOf} from '../../../../../common/audit.js';
import {ListRow, Text} from '../../../components';
import {AUDIT} from '../../../constants/strings/accounts';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {describeDetails} from './describeDetails';

// By action, or else by its topic.
const MARKS = {
  signin: {icon: 'login', accent: 'blue'},
  signin_ended: {icon: 'logout', accent: 'grey'},
  signin_failed: {icon: 'alert-outline', accent: 'orange'},
  signin_locked: {icon: 'lock-outline', accent: 'red'},
  account: {icon: 'account-edit-outline', accent: 'indigo'},
  import: {icon: 'database-import-outline', accent: 'teal'},
  goal: {icon: 'flag-outline', accent: 'purple'},
  export: {icon: 'export-variant', accent: 'green'},
};

// Of the entries without an actor, only those from the network have an address.
function doerOf({actor, subject, details}) {
  if (actor) {
    return actor.email !== subject && AUDIT.by(actor.name);
  }
  return !details.address && AUDIT.commandLine;
}

export function AuditRow({entry}) {
  const {at, action, subject} = entry;
  const format = useFormat();
  const {isWide} = useLayout();
  const details = describeDetails(entry, format);
  const when = (
    <Text
      variant="caption"
      color="muted"
      digits={isWide}
      align={isWide ? 'right' : undefined}>
      {[format.dateTime(at), doerOf(entry)]
        .filter(Boolean)
        .join(isWide ? '\n' : ' · ')}
    </Text>
  );
  return (
    <ListRow
      {...(MARKS[action] ?? MARKS[topicOf(action)])}
      title={AUDIT_ACTIONS[action] ?? action}
      trailing={isWide && when}>
      {subject && <Text>{subject}</Text>}
      {details !== '' && (
        <Text variant="caption" color="muted">
          {details}
        </Text>
      )}
      {!isWide && when}
    </ListRow>
  );
}
