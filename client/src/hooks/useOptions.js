import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {ENDPOINTS, api} from '../services/api';

export const useOptions = (dimension, q = '') =>
  useQuery({
    queryKey: ['options', dimension, q],
    queryFn: () => api.get(ENDPOINTS.options, {dimension, q}),
    placeholderData: keepPreviousData,
  });
