import {MESSAGES} from '../../../../common/messages.js';
import {quarterOf} from '../../../../common/quarters.js';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {useQuarter} from '../../hooks/useQuarter';
import {useSession} from '../../hooks/useSession';
import {Banner} from '../index';

// Leads from a quarter that no invoice has reached to the last one with sales.
export function LatestQuarterBanner() {
  const {latestVisibleInvoiceDate} = useSession();
  const {quarter, running, setQuarter} = useQuarter();
  const latest =
    latestVisibleInvoiceDate && quarterOf(latestVisibleInvoiceDate);
  if (!latest || latest >= quarter || quarter > running) {
    return null;
  }
  return (
    <Banner
      message={MESSAGES.noInvoices}
      action={{
        title: TEAM_STRINGS.show(TEAM_STRINGS.quarter(latest)),
        onPress: () => setQuarter(latest),
      }}
    />
  );
}
