import {useState} from 'react';
import {FILTER_DIMENSIONS, GROUPINGS} from '../../../../../common/groupings.js';
import {Button, ListRow, OptionPicker, Sheet} from '../../../components';
import {GROUPING_ICONS} from '../../../constants/salesLooks';
import {FILTERS, REPORTS} from '../../../constants/strings/reports';
import {useFilterLabel} from '../../../hooks/useFilterLabel';
import {useSession} from '../../../hooks/useSession';
import {isWorthSplitting, withFilter} from '../../../utils/filters';

function DimensionRow({dimension, keys, onPress}) {
  return (
    <ListRow
      icon={GROUPING_ICONS[dimension]}
      accent={keys ? 'blue' : 'grey'}
      title={GROUPINGS[dimension].plural}
      subtitle={useFilterLabel(dimension, keys)}
      onPress={onPress}
    />
  );
}

export function FilterSheet({value, onChange, onClose}) {
  const {user} = useSession();
  const [filters, setFilters] = useState(value);
  const [picking, setPicking] = useState(null);
  const apply = () => {
    onChange(filters);
    onClose();
  };
  return (
    <Sheet
      title={FILTERS.filters}
      flush
      dirty={JSON.stringify(filters) !== JSON.stringify(value)}
      action={
        <Button
          title={REPORTS.reset}
          variant="plain"
          compact
          onPress={() => setFilters({})}
        />
      }
      footer={<Button title={REPORTS.apply} onPress={apply} />}
      onClose={onClose}>
      {FILTER_DIMENSIONS.filter(dimension =>
        isWorthSplitting(user, dimension),
      ).map(dimension => (
        <DimensionRow
          key={dimension}
          dimension={dimension}
          keys={filters[dimension]}
          onPress={() => setPicking(dimension)}
        />
      ))}
      {picking && (
        <OptionPicker
          dimension={picking}
          value={filters[picking] ?? []}
          onChange={keys => setFilters(withFilter(filters, picking, keys))}
          onClose={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
