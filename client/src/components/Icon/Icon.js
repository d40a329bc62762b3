import {View} from 'react-native';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {RADIUS} from '../../constants/theme';
import {themedStyles, useColors} from '../../hooks/useTheme';

export function Icon({name, size = 20, color = 'ink', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={style}
    />
  );
}

// The coloured square that leads a row, with an icon or else `children`.
// `accent` is one of the solid colours.
export function IconSquare({name, accent = 'blue', children}) {
  const backgroundColor = useColors().solid[accent];
  return (
    <View aria-hidden style={[useStyles().square, {backgroundColor}]}>
      {children ?? <Icon name={name} color="onSolid" />}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  square: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
