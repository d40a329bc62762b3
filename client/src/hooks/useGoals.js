import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {ENDPOINTS, api} from '../services/api';

// Read once for each visit and never in the background: an edit has to stay
// based on the goals that the manager was shown.
export const useGoalPlan = quarter =>
  useQuery({
    queryKey: ['goals', 'plan', quarter],
    queryFn: () => api.get(ENDPOINTS.goalPlan, {quarter}),
    staleTime: 'static',
    gcTime: 0,
  });

export const useGoalHistory = (repCode, quarter) =>
  useQuery({
    queryKey: ['goals', 'history', quarter, repCode],
    queryFn: () => api.get(ENDPOINTS.goalHistory, {repCode, quarter}),
    gcTime: 0,
  });

export const useGoalSuggestions = () =>
  useMutation({mutationFn: query => api.get(ENDPOINTS.goalPlan, query)});

// A goal that someone else deleted is refused like one that never existed.
export const isConflict = error => [403, 409].includes(error?.status);

// After a conflict, the `plan` query shows the goals as they now are.
function useGoalChange(plan, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: error => isConflict(error) && plan.refetch(),
    onSettled() {
      queryClient.invalidateQueries({queryKey: ['team']});
      queryClient.invalidateQueries({queryKey: ['goals', 'history']});
    },
  });
}

// Without `targets`, it deletes the stored `goal`.
export const useChangeGoal = plan =>
  useGoalChange(plan, ({goal, targets, ...repQuarter}) => {
    if (!goal) {
      return api.post(ENDPOINTS.goals, {...repQuarter, ...targets});
    }
    const basedOn = {updatedAt: goal.updatedAt};
    return targets
      ? api.put(ENDPOINTS.goal(goal.id), {...targets, ...basedOn})
      : api.delete(ENDPOINTS.goal(goal.id), basedOn);
  });

export const useSaveTeamGoals = plan =>
  useGoalChange(plan, body => api.put(ENDPOINTS.goals, body));
