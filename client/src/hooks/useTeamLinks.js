import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {can} from '../../../common/roles.js';
import {ROUTES} from '../constants/routes';
import {useSession} from './useSession';

// Where the team's screens lead. The goal links are null without the right.
export function useTeamLinks() {
  const navigation = useNavigation();
  const maySetGoals = can(useSession().user, 'setGoals');
  return useMemo(() => {
    const opener = route => params => navigation.navigate(route, params);
    return {
      // Of one rep's code or several; with none, the lines of everyone whom the user may see.
      lines: ({from, to}, reps) =>
        navigation.navigate(ROUTES.lines, {
          metric: 'netSales',
          from,
          to,
          filters: reps ? {rep: [reps].flat()} : {},
        }),
      rep: opener(ROUTES.rep),
      invoice: opener(ROUTES.invoice),
      goal: maySetGoals ? opener(ROUTES.goalEditor) : null,
      teamGoals: maySetGoals ? opener(ROUTES.teamGoals) : null,
    };
  }, [navigation, maySetGoals]);
}
