import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Chip, ChipRow} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {EXPLORE} from '../../../constants/strings/reports';
import {ExploreSheet, useQuestion} from '../../shared/ExploreSheet';

export function NextSteps({scope, baseline}) {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const {title, params} = useQuestion(scope, baseline);
  return (
    <ChipRow>
      <Chip
        title={title}
        onPress={() => navigation.push(ROUTES.comparison, params)}
      />
      <Chip
        title={EXPLORE.breakDownShort}
        opens
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ExploreSheet
          title={EXPLORE.explore}
          scope={scope}
          baseline={baseline}
          onClose={() => setOpen(false)}
        />
      )}
    </ChipRow>
  );
}
