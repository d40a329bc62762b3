import {useState} from 'react';
import {Chip} from '../../../components';
import {FILTERS} from '../../../constants/strings/reports';
import {useFilterLabel} from '../../../hooks/useFilterLabel';
import {useSession} from '../../../hooks/useSession';
import {activeFilters, withFilter} from '../../../utils/filters';
import {FilterSheet} from './FilterSheet';

const isMyAreas = (user, keys) =>
  user.areas.length > 0 && String(keys) === String(user.areas);

function ActiveFilter({dimension, keys, onRemove}) {
  const title = FILTERS.chip(dimension, useFilterLabel(dimension, keys));
  return <Chip removable title={title} onPress={onRemove} />;
}

// "My areas", and a chip that removes each other filter in force.
export function AppliedFilters({value, onChange}) {
  const {user} = useSession();
  const isMine = isMyAreas(user, value.area);
  return (
    <>
      {user.areas.length > 0 && (
        <Chip
          title={FILTERS.myAreas}
          icon="map-marker-outline"
          selected={isMine}
          onPress={() =>
            onChange(withFilter(value, 'area', isMine ? [] : user.areas))
          }
        />
      )}
      {activeFilters(value)
        .filter(([dimension]) => !(isMine && dimension === 'area'))
        .map(([dimension, keys]) => (
          <ActiveFilter
            key={dimension}
            dimension={dimension}
            keys={keys}
            onRemove={() => onChange(withFilter(value, dimension, []))}
          />
        ))}
    </>
  );
}

export function FilterChips(props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        title={FILTERS.filters}
        icon="filter-outline"
        opens
        onPress={() => setOpen(true)}
      />
      <AppliedFilters {...props} />
      {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
