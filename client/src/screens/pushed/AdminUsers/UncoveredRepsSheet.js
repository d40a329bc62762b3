import {useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Row,
  Sheet,
  showToast,
} from '../../../components';
import {USERS} from '../../../constants/strings/accounts';
import {SPACE} from '../../../constants/theme';
import {useAccountActions, useRepNames} from '../../../hooks/useAccounts';
import {useFormat} from '../../../hooks/useFormat';

function ManagerSheet({rep, managers, onClose}) {
  const {change} = useAccountActions();
  const {scopeOf} = useRepNames();
  const assign = useMutation({
    mutationFn: ({id, managedRepCodes}) =>
      change(id, {managedRepCodes: [...managedRepCodes, rep.repCode]}),
    onSuccess(manager) {
      showToast(USERS.assigned(rep.name, manager.name));
      onClose();
    },
  });
  return (
    <Sheet
      flush
      title={USERS.actionFor(USERS.assign, rep.name)}
      footer={
        assign.error && (
          <Banner tone="negative" message={assign.error.message} />
        )
      }
      onClose={onClose}>
      {managers.length === 0 && (
        <EmptyState icon="account-group-outline" message={USERS.noManagers} />
      )}
      {managers.map(manager => (
        <ListRow
          key={manager.id}
          divider
          title={manager.name}
          subtitle={scopeOf(manager)}
          onPress={() => assign.isPending || assign.mutate(manager)}
        />
      ))}
    </Sheet>
  );
}

const RepAction = ({title, rep, onPress}) => (
  <Button
    title={title}
    label={USERS.actionFor(title, rep.name)}
    variant="secondary"
    compact
    onPress={() => onPress(rep)}
  />
);

export function UncoveredRepsSheet({reps, accounts, onIssue, onClose}) {
  const format = useFormat();
  const [repToAssign, setRepToAssign] = useState(null);
  return (
    <Sheet flush title={USERS.uncovered} onClose={onClose}>
      {reps.map(rep => (
        <ListRow
          key={rep.repCode}
          divider
          title={rep.name}
          subtitle={USERS.lastInvoice(
            rep.repCode,
            format.day(rep.lastInvoiceDate),
          )}>
          <Row wrap style={styles.actions}>
            {!rep.hasAccount && (
              <RepAction title={USERS.issueFor} rep={rep} onPress={onIssue} />
            )}
            {!rep.hasManager && (
              <RepAction
                title={USERS.assign}
                rep={rep}
                onPress={setRepToAssign}
              />
            )}
          </Row>
        </ListRow>
      ))}
      {repToAssign && (
        <ManagerSheet
          rep={repToAssign}
          managers={accounts.filter(
            ({role, active}) => active && role === 'manager',
          )}
          onClose={() => setRepToAssign(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({actions: {marginTop: SPACE.sm}});
