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
      // Without a rep, the lines of everyone whom the user may see.
      lines: ({from, to}, repCode) =>
        navigation.navigate(ROUTES.lines, {
          metric: 'netSales',
          from,
          to,
          filters: repCode ? {rep: [repCode]} : {},
        }),
      rep: opener(ROUTES.rep),
      invoice: opener(ROUTES.invoice),
      goal: maySetGoals ? opener(ROUTES.goalEditor) : null,
      teamGoals: maySetGoals ? opener(ROUTES.teamGoals) : null,
    };
  }, [navigation, maySetGoals]);
}
