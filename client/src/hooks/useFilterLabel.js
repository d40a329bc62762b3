import {useCallback} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {foldCode} from '../../../common/codes.js';
import {GROUPINGS} from '../../../common/groupings.js';
import {FILTERS} from '../constants/strings/reports';
import {ENDPOINTS, api} from '../services/api';

const labelKey = (dimension, key) => ['label', dimension, key];

// Filters hold codes. This names the first, and counts the rest.
export function useFilterLabel(dimension, keys = []) {
  const [key] = keys;
  const {data} = useQuery({
    queryKey: labelKey(dimension, key),
    enabled: Boolean(key),
    staleTime: Infinity,
    async queryFn() {
      const {options} = await api.get(ENDPOINTS.options, {dimension, q: key});
      return (
        options.find(option => foldCode(option.key) === foldCode(key))?.label ??
        key
      );
    },
  });
  if (keys.length === 0) {
    return FILTERS.all;
  }
  const first = key === '' ? GROUPINGS[dimension].none : (data ?? key);
  return keys.length > 1 ? FILTERS.andMore(first, keys.length - 1) : first;
}

// Spares the next screen a look-up of the names that a tapped row has.
export function useRememberLabels() {
  const queryClient = useQueryClient();
  return useCallback(
    (dimensions, {keys, labels}) =>
      keys.forEach((key, level) =>
        queryClient.setQueryData(
          labelKey(dimensions[level], key),
          labels[level],
        ),
      ),
    [queryClient],
  );
}
