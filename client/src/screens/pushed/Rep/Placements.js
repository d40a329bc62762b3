import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PLACEMENT_GROUPINGS} from '../../../../../common/schemas/team.js';
import {
  Badge,
  Banner,
  Button,
  CardSlice,
  Icon,
  ListRow,
  QueryState,
  Row,
  SearchBox,
  Segmented,
  Stack,
  Text,
  shownData,
} from '../../../components';
import {STRINGS} from '../../../constants/strings/shared';
import {TEAM_STRINGS} from '../../../constants/strings/team';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useTeamLinks} from '../../../hooks/useTeamLinks';
import {Columns} from '../../shared/Columns';

const GROUPINGS = PLACEMENT_GROUPINGS.map(value => ({
  value,
  label: TEAM_STRINGS.placementGroupings[value],
}));

// A group is headed by one side of a placement, and its rows name the other.
const SIDES = {
  customer: {icon: 'store-outline', key: 'customerId', other: 'description'},
  item: {icon: 'package-variant', key: 'itemId', other: 'customerName'},
};

function GroupHeading({group, icon}) {
  return (
    <Row style={styles.heading}>
      <Icon name={icon} color="link" />
      <Stack grow>
        <Text variant="strong" heading={3}>
          {group.label}
        </Text>
      </Stack>
      <Badge tone="info" title={TEAM_STRINGS.placementCount(group.count)} />
    </Row>
  );
}

const Placement = memo(({placement, page, isFirst, isLast}) => {
  const format = useFormat();
  const links = useTeamLinks();
  const side = SIDES[page.groupBy];
  const {provisional, invoiceId, invoiceNumber, firstInvoiceDate} = placement;
  return (
    <View style={isLast && styles.last}>
      <CardSlice first={isFirst} last={isLast}>
        {isFirst && (
          <GroupHeading
            icon={side.icon}
            group={page.groups.find(({key}) => key === placement[side.key])}
          />
        )}
        <ListRow
          divider={isFirst}
          title={placement[side.other]}
          subtitle={TEAM_STRINGS.invoiceOn(
            invoiceNumber,
            format.day(firstInvoiceDate),
          )}

          onPress={() => links.invoice({id: invoiceId})}>
          <Text variant="caption" color="muted">
            {provisional
              ? TEAM_STRINGS.provisionalBecause
              : TEAM_STRINGS.countsBecause(
                  format.day(placement.noPurchaseSince),
                )}
          </Text>
          {provisional && (
            <Row>
              <Badge tone="warning" title={TEAM_STRINGS.provisional} />
            </Row>
          )}
        </ListRow>
      </CardSlice>
    </View>
  );
});

function PlacementsFooter({query}) {
  const isSearch = query.data?.pages[0].q;
  return (
    <Stack style={styles.footer}>
      <QueryState
        query={query}
        isEmpty={({pages}) => pages[0].count === 0}
        empty={{
          icon: 'package-variant',
          message: isSearch ? STRINGS.noMatch : TEAM_STRINGS.noPlacements,
        }}
      />
      {query.isFetchNextPageError && (
        <Banner tone="negative" message={query.error.message} />
      )}
      {query.hasNextPage && (
        <Button
          compact
          variant="secondary"
          title={TEAM_STRINGS.showMore}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Stack>
  );
}

// The props of the FlatList that shows a placements query.
export function placementsList(query) {
  const rows = (shownData(query)?.pages ?? []).flatMap(page =>
    page.placements.map(placement => ({
      placement,
      page,
      group: placement[SIDES[page.groupBy].key],
    })),
  );
  return {
    data: rows,
    keyExtractor: ({placement}) => `${placement.invoiceId} ${placement.itemId}`,
    renderItem: ({item: {group, ...row}, index}) => (
      <Placement
        {...row}
        isFirst={rows[index - 1]?.group !== group}
        isLast={rows[index + 1]?.group !== group}
      />
    ),
    onEndReached() {
      if (query.hasNextPage && !query.isFetching && !query.isError) {
        query.fetchNextPage();
      }
    },
    ListFooterComponent: <PlacementsFooter query={query} />,
  };
}

export function PlacementsHeading({rep, search, onSearch, groupBy, onGroupBy}) {
  return (
    <Stack style={styles.section}>
      <View>
        <Text variant="header" heading={2}>
          {TEAM_STRINGS.placements}
        </Text>
        <Text variant="caption" color="muted">
          {TEAM_STRINGS.placementRule}
        </Text>
      </View>
      {rep.placementsProvisional && (
        <Banner tone="warning" message={TEAM_STRINGS.provisionalHint} />
      )}
      {(rep.placements > 0 || search !== '') && (
        <Columns>
          <SearchBox
            label={TEAM_STRINGS.searchPlacements}
            value={search}
            onChangeText={onSearch}
          />
          <Segmented
            label={TEAM_STRINGS.groupPlacements}
            options={GROUPINGS}
            value={groupBy}
            onChange={onGroupBy}
          />
        </Columns>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: SPACE.sm},
  heading: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
  last: {marginBottom: SPACE.md},
  // Keeps the search box in place while its results shrink.
  footer: {minHeight: 200},
});
