import {ROUTES} from '../../constants/routes';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {GoalEditorScreen} from '../../screens/pushed/GoalEditor/GoalEditorScreen';
import {RepScreen} from '../../screens/pushed/Rep/RepScreen';
import {TeamGoalsScreen} from '../../screens/pushed/TeamGoals/TeamGoalsScreen';
import {TeamScreen} from '../../screens/tabs/Team/TeamScreen';

export const TEAM_SCREENS = [
  {
    name: ROUTES.team,
    component: TeamScreen,
    path: 'team',
    tab: {title: TEAM_STRINGS.title, icon: 'account-group'},
    ability: 'viewTeam',
  },
  {
    name: ROUTES.rep,
    component: RepScreen,
    path: 'team/:repCode',
    under: ROUTES.team,
    ability: 'viewTeam',
  },
  {
    name: ROUTES.teamGoals,
    component: TeamGoalsScreen,
    path: 'goals',
    under: ROUTES.team,
    ability: 'setGoals',
  },
  {
    name: ROUTES.goalEditor,
    component: GoalEditorScreen,
    path: 'goals/:repCode',
    under: ROUTES.team,
    ability: 'setGoals',
  },
];
