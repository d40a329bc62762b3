import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

// One row of a long list; together the slices look like a single card.
export function CardSlice({first, last, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
