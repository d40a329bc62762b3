import {Banner, Card, EmptyState} from '../../../components';
import {CLASS_LOOKS} from '../../../constants/salesLooks';
import {COMPARE} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {TableTools} from '../../shared/table/TableTools';
import {SectionHeading} from './Sections';

// What stands above the full list of one class.
export function OneSection({name, answer, noun, searching, onSection}) {
  const format = useFormat();
  const section = answer[name];
  if (section.count === 0) {
    const nextBest = name === 'lost' && answer.declining.count > 0;
    return (
      <EmptyState
        icon={CLASS_LOOKS[name].icon}
        message={COMPARE.none[name]}
        action={
          nextBest && {
            title: COMPARE.seeDeclining,
            onPress: () => onSection('declining'),
          }
        }
      />
    );
  }
  return (
    <>
      <Card flush>
        <SectionHeading name={name} section={section} noun={noun} />
      </Card>
      {section.truncated && (
        <Banner
          message={COMPARE.cut(
            format.number(section.rows.length),
            format.number(section.count),
          )}
        />
      )}
      <TableTools rowCount={section.count} facts={[]} {...searching} />
    </>
  );
}
