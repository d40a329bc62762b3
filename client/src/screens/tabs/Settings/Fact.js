import {View} from 'react-native';
import {Text} from '../../../components';

export const Fact = ({label, value}) =>
  value ? (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
  ) : null;
