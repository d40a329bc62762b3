import {useState} from 'react';
import {foldSearch} from '../../../../../common/codes.js';
import {ROLES, assignedRepCodes} from '../../../../../common/roles.js';
import {
  AccountRow,
  Banner,
  Button,
  CardSlice,
  ChipChoice,
  IconButton,
  ListPage,
  QueryState,
  SearchBox,
  shownData,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {USERS} from '../../../constants/strings/accounts';
import {useAccounts, useRepNames} from '../../../hooks/useAccounts';
import {useLayout} from '../../../hooks/useLayout';
import {UncoveredRepsSheet} from './UncoveredRepsSheet';

const ALL = 'all';

const inState = (accounts, state) =>
  accounts.filter(account => state === ALL || account.state === state);

function matching(accounts, search, nameOfRep) {
  const words = foldSearch(search).split(/\s+/);
  return accounts.filter(account => {
    const {name, email, role, areas} = account;
    const reps = assignedRepCodes(account).flatMap(code => [
      code,
      nameOfRep(code),
    ]);
    const text = foldSearch(
      [name, email, ROLES[role].label, ...reps, ...areas].join(' '),
    );
    return words.every(word => text.includes(word));
  });
}

export function AdminUsersScreen({navigation}) {
  const query = useAccounts();
  const {nameOf, scopeOf} = useRepNames();
  const {isWide} = useLayout();
  const [search, setSearch] = useState('');
  const [state, setState] = useState(ALL);
  const [isReviewing, setReviewing] = useState(false);

  const {users = [], uncoveredReps = []} = shownData(query) ?? {};
  const found = matching(users, search, nameOf);
  const shown = inState(found, state);
  const states = Object.entries({[ALL]: USERS.all, ...USERS.states})
    .filter(([value]) => value === state || inState(users, value).length > 0)
    .map(([value, label]) => ({
      value,
      label: USERS.counted(label, inState(found, value).length),
    }));
  const issue = fields => navigation.navigate(ROUTES.newUser, fields);
  const showAll = () => {
    setSearch('');
    setState(ALL);
  };

  return (
    <ListPage
      title={USERS.title}
      action={
        isWide ? (
          <Button title={USERS.add} icon="plus" compact onPress={issue} />
        ) : (
          <IconButton
            icon="account-plus-outline"
            color="link"
            label={USERS.add}
            onPress={issue}
          />
        )
      }
      list={{
        data: shown,
        renderItem: ({item, index}) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <AccountRow
              account={item}
              scope={scopeOf(item)}
              onPress={() =>
                navigation.navigate(ROUTES.adminUser, {id: String(item.id)})
              }
            />
          </CardSlice>
        ),
      }}>
      {uncoveredReps.length > 0 && (
        <Banner
          tone="warning"
          message={USERS.uncoveredCount(uncoveredReps.length)}
          action={{title: USERS.review, onPress: () => setReviewing(true)}}
        />
      )}
      <SearchBox label={USERS.search} value={search} onChangeText={setSearch} />
      {users.length > 0 && (
        <ChipChoice
          label={USERS.state}
          options={states}
          value={state}
          onChange={setState}
        />
      )}
      <QueryState
        query={query}
        isEmpty={() => shown.length === 0}
        empty={{
          icon: 'account-search-outline',
          message: USERS.noMatch,
          action: {title: USERS.showAll, onPress: showAll},
        }}
      />
      {isReviewing && uncoveredReps.length > 0 && (
        <UncoveredRepsSheet
          reps={uncoveredReps}
          accounts={users}
          onClose={() => setReviewing(false)}
          onIssue={({repCode, name}) => {
            setReviewing(false);
            // A rep whom no file has named is labelled by the code.
            issue({repCode, name: name === repCode ? '' : name});
          }}
        />
      )}
    </ListPage>
  );
}
