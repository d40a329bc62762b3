import {useNavigation, useRoute} from '@react-navigation/native';
import {isQuarter, quarterOf} from '../../../common/quarters.js';
import {useSession} from './useSession';

// The screen's quarter, kept in its address. The running one by default.
export function useQuarter() {
  const navigation = useNavigation();
  const asked = useRoute().params?.quarter;
  const running = quarterOf(useSession().today);
  return {
    quarter: isQuarter(asked) ? asked : running,
    running,
    setQuarter: quarter => navigation.setParams({quarter}),
  };
}
