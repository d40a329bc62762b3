import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {trendOf} from '../../utils/trend';

export function ChangeBadge({metric, figures}) {
  const {tone, icon} = trendOf(figures.change, metric);
  return (
    <Badge title={useFormat().changePct(figures)} tone={tone} icon={icon} />
  );
}
