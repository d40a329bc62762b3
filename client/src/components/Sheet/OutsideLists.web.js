// A list in a sheet would otherwise count as nested in the list that the sheet
// was opened from, and would not scroll.
export {VirtualizedListContextResetter as OutsideLists} from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext';
