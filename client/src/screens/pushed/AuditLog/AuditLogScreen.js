import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AUDIT_TOPICS} from '../../../../../common/audit.js';
import {
  Banner,
  Button,
  CardSlice,
  ChipChoice,
  ListPage,
  QueryState,
  SearchBox,
  Stack,
  shownData,
} from '../../../components';
import {AUDIT, USERS} from '../../../constants/strings/accounts';
import {SPACE} from '../../../constants/theme';
import {useAuditLog} from '../../../hooks/useAccounts';
import {useDebounced} from '../../../hooks/useDebounced';
import {AuditRow} from './AuditRow';

const ALL = 'all';

const TOPIC_OPTIONS = Object.entries({[ALL]: USERS.all, ...AUDIT_TOPICS}).map(
  ([value, label]) => ({value, label}),
);

export function AuditLogScreen({route}) {
  const [search, setSearch] = useState(route.params?.q ?? '');
  const [topic, setTopic] = useState(ALL);
  const query = useAuditLog({
    q: useDebounced(search.trim()),
    topic: topic === ALL ? null : topic,
  });
  const entries = shownData(query) ?? [];
  const showAll = () => {
    setSearch('');
    setTopic(ALL);
  };
  return (
    <ListPage
      title={AUDIT.title}
      list={{
        data: entries,
        renderItem: ({item, index}) => (
          <CardSlice first={index === 0} last={index === entries.length - 1}>
            <AuditRow entry={item} />
          </CardSlice>
        ),
        ListFooterComponent: query.hasNextPage && (
          <Stack style={styles.older}>
            {query.isFetchNextPageError && (
              <Banner tone="negative" message={query.error.message} />
            )}
            <Button
              title={AUDIT.older}
              variant="secondary"
              loading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          </Stack>
        ),
      }}>
      <SearchBox label={AUDIT.search} value={search} onChangeText={setSearch} />
      <ChipChoice
        label={AUDIT.topic}
        options={TOPIC_OPTIONS}
        value={topic}
        onChange={setTopic}
      />
      <QueryState
        query={query}
        isEmpty={() => entries.length === 0}
        empty={{
          message: AUDIT.empty,
          action: {title: AUDIT.showAll, onPress: showAll},
        }}
      />
    </ListPage>
  );
}

const styles = StyleSheet.create({older: {marginTop: SPACE.md}});
