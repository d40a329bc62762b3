import {quarterPeriod} from '../../../../common/quarters.js';
import {GOAL_STRINGS, TEAM_STRINGS} from '../../constants/strings/team';
import {useFormat} from '../../hooks/useFormat';
import {useTeamLinks} from '../../hooks/useTeamLinks';
import {Row} from '../index';
import {SalesStat, Stat} from './Stat';

// What a rep of the goal plan sold last quarter and a year ago.
export function PastSales({rep: {repCode, name, lastQuarter, lastYear}}) {
  const format = useFormat();
  const links = useTeamLinks();
  const lastGoal = lastQuarter.goal?.netSalesTarget;
  const sales = ({quarter, netSales}) => {
    const label = GOAL_STRINGS.salesIn(TEAM_STRINGS.quarter(quarter));
    return (
      <SalesStat
        label={label}
        of={name}
        cents={netSales}
        onPress={() => links.lines(quarterPeriod(quarter), repCode)}
      />
    );
  };
  return (
    <Row wrap>
      {sales(lastYear)}
      {sales(lastQuarter)}
      <Stat
        label={GOAL_STRINGS.goalIn(TEAM_STRINGS.quarter(lastQuarter.quarter))}
        value={format.money(lastGoal)}
        short={format.shortMoney(lastGoal)}
      />
    </Row>
  );
}
