import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {compareLabels} from '../../../common/sorting.js';
import {ENDPOINTS, api} from '../services/api';

const queryKey = ['savedViews'];

export const useSavedViews = () =>
  useQuery({
    queryKey,
    queryFn: () => api.get(ENDPOINTS.savedViews),
    select: ({views}) =>
      [...views].sort((a, b) => compareLabels(a.name, b.name)),
  });

// The list changes with the server's answer, without waiting for a new fetch.
function useListChange(mutationFn, change) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (answer, view) =>
      queryClient.setQueryData(
        queryKey,
        list => list && {views: change(list.views, view, answer)},
      ),
    onSettled() {
      queryClient.invalidateQueries({queryKey});
    },
  });
}

const without = (views, {id}) => views.filter(view => view.id !== id);

// Creates a view, or renames one that has an id.
export const useStoreView = () =>
  useListChange(
    view =>
      view.id
        ? api.put(ENDPOINTS.savedView(view.id), {name: view.name})
        : api.post(ENDPOINTS.savedViews, view),
    (views, _, stored) => [...without(views, stored), stored],
  );

export const useDeleteView = () =>
  useListChange(({id}) => api.delete(ENDPOINTS.savedView(id)), without);
