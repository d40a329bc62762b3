import {StyleSheet} from 'react-native';
import {SearchBox, Stack, Text} from '../../../components';
import {REPORTS} from '../../../constants/strings/reports';
import {useLayout} from '../../../hooks/useLayout';
import {useSession} from '../../../hooks/useSession';

const MOST_ROWS_WITHOUT_SEARCH = 10;

// What stands just above a table: its search box, and a line that describes it.
export function TableTools({rowCount, facts, withCurrency, search, setSearch}) {
  const {company} = useSession();
  const {isWide} = useLayout();
  const caption = [...facts, withCurrency && company.currency]
    .filter(Boolean)
    .join(' · ');
  const hasSearch = rowCount > MOST_ROWS_WITHOUT_SEARCH || search !== '';
  if (!hasSearch && !caption) {
    return null;
  }
  return (
    <Stack gap="sm" style={isWide && styles.row}>
      {hasSearch && (
        <Stack style={isWide && styles.search}>
          <SearchBox
            label={REPORTS.searchRows}
            value={search}
            onChangeText={setSearch}
          />
        </Stack>
      )}
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  search: {width: 320},
});
