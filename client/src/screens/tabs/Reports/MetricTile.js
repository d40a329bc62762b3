import {useMemo} from 'react';
import {METRICS} from '../../../../../common/metrics.js';
import {Tile} from '../../../components';
import {METRIC_LOOKS} from '../../../constants/salesLooks';
import {useReportDrill} from '../../../hooks/useDrill';
import {useFormat} from '../../../hooks/useFormat';
import {useOverviewReport} from '../../../hooks/useSales';
import {changeSentence} from '../../shared/ReportFigures';

const PENDING = '…';

export function MetricTile({metric, scope}) {
  const format = useFormat();
  const report = useMemo(
    () => ({...scope, metric, groupBy: []}),
    [scope, metric],
  );
  const {data, isLoading} = useOverviewReport(report);
  const drill = useReportDrill(report);
  const total = data?.total;
  return (
    <Tile
      {...METRIC_LOOKS[metric]}
      label={METRICS[metric].label}
      value={isLoading ? PENDING : format.figure(metric, total?.current)}
      shortValue={format.figure(metric, total?.current, 'shortMoney')}
      note={
        (total && changeSentence(format, metric, total)) ?? format.period(scope)
      }
      onPress={() => drill.open('current')}
    />
  );
}
