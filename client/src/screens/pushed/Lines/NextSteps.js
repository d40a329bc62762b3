import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Card, Chip, ChipRow} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {EXPLORE} from '../../../constants/strings/reports';
import {useLayout} from '../../../hooks/useLayout';
import {fillsColumn} from '../../shared/Columns';
import {
  ExploreOptions,
  ExploreSheet,
} from '../../shared/explore/ExploreOptions';
import {useQuestion} from '../../shared/explore/useQuestion';

export function NextSteps({scope}) {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const [isOpen, setOpen] = useState(false);
  const {title, params} = useQuestion(scope);
  if (isWide) {
    return (
      <Card flush style={fillsColumn}>
        <ExploreOptions scope={scope} />
      </Card>
    );
  }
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
          onClose={() => setOpen(false)}
        />
      )}
    </ChipRow>
  );
}
