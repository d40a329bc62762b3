import {StyleSheet} from 'react-native';
import {useIsFetching, useQueryClient} from '@tanstack/react-query';
import {Button, Row, Text} from '../../../components';
import {REPORTS} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';

// A browser has no pull to refresh, so this is also where it refreshes.
export function Freshness() {
  const {sync} = useSession();
  const format = useFormat();
  const queryClient = useQueryClient();
  const isRefreshing = useIsFetching({queryKey: ['me']}) > 0;
  return (
    <Row wrap style={styles.row}>
      {sync && (
        <Text variant="caption" color="muted">
          {REPORTS.refreshedAt(format.dateTime(sync.lastRefreshAt))}
        </Text>
      )}
      <Button
        title={REPORTS.refresh}
        icon="refresh"
        variant="plain"
        compact
        loading={isRefreshing}
        onPress={() => queryClient.invalidateQueries()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({row: {justifyContent: 'center', gap: 0}});
