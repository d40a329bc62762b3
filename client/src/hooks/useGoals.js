import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {ENDPOINTS, api} from '../services/api';

// Read once for each visit and never in the background: an edit has to stay
// based on the goals that the manager was shown.
const AS_SHOWN = {staleTime: Infinity, gcTime: 0};

export const useGoalPlan = quarter =>
  useQuery({
    queryKey: ['goals', 'plan', quarter],
    queryFn: () => api.get(ENDPOINTS.goalPlan, {quarter}),
    ...AS_SHOWN,
  });

export const useGoalHistory = (repCode, quarter) =>
  useQuery({
    queryKey: ['goals', 'history', quarter, repCode],
    queryFn: () => api.get(ENDPOINTS.goalHistory, {repCode, quarter}),
    ...AS_SHOWN,
  });

export const useGoalSuggestions = () =>
  useMutation({mutationFn: query => api.get(ENDPOINTS.goalPlan, query)});

// A goal that someone else deleted is refused like one that never existed.
export const isConflict = error => [403, 409].includes(error?.status);

function useGoalChange(mutationFn) {
  const queryClient = useQueryClient();
  const refresh = resource =>
    queryClient.invalidateQueries({queryKey: [resource]});
  return useMutation({
    mutationFn,
    onSettled() {
      refresh('team');
    },
    onError: error => isConflict(error) && refresh('goals'),
  });
}

// Without `targets`, it deletes the stored `goal`.
export const useChangeGoal = () =>
  useGoalChange(({goal, targets, ...repQuarter}) => {
    if (!goal) {
      return api.post(ENDPOINTS.goals, {...repQuarter, ...targets});
    }
    const basedOn = {updatedAt: goal.updatedAt};
    return targets
      ? api.put(ENDPOINTS.goal(goal.id), {...targets, ...basedOn})
      : api.delete(ENDPOINTS.goal(goal.id), basedOn);
  });

export const useSaveTeamGoals = () =>
  useGoalChange(body => api.put(ENDPOINTS.goals, body));
