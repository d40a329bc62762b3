import {StyleSheet, View} from 'react-native';

export const ActivityArea = ({onActivity, children}) => (
  <View style={styles.area} onTouchStart={onActivity}>
    {children}
  </View>
);

const styles = StyleSheet.create({area: {flex: 1}});
