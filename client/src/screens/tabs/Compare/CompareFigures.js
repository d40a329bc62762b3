import {Figures, HeroCard, Tile} from '../../../components';
import {COMPARE, LINES} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';

export function CompareFigures({answer, periods, drill}) {
  const format = useFormat();
  const tile = (side, total, icon, accent) => (
    <Tile
      icon={icon}
      accent={accent}
      label={LINES.sides.periods[side]}
      value={format.money(total)}
      shortValue={format.shortMoney(total)}
      note={format.period(periods[side])}
      onPress={() => drill.open(side)}
    />
  );
  return (
    <Figures>
      <HeroCard
        icon="swap-vertical"
        title={COMPARE.change}
        caption={COMPARE.changeCaption}
        value={format.signedMoney(answer.change)}
        pill={COMPARE.newAndLost(
          format.number(answer.new.count),
          format.number(answer.lost.count),
        )}
        onPress={() => drill.open('b')}
      />
      {tile('a', answer.totalA, 'history', 'purple')}
      {tile('b', answer.totalB, 'calendar-check-outline', 'teal')}
    </Figures>
  );
}
