import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {SIZE} from '../constants/theme';

export function useLayout() {
  const {width, fontScale} = useWindowDimensions();
  const isWide = width >= SIZE.wideFrom;
  const pageWidth = Math.min(isWide ? width - SIZE.sidebar : width, SIZE.page);
  return {
    isWide,
    fontScale,
    // The page's width in units that shrink as the user's text grows.
    textRoom: pageWidth / fontScale,
    // Large text on a phone: what stands side by side should stack.
    isCramped: pageWidth / fontScale < SIZE.crampedBelow,
  };
}

// A browser reports 0 for a covered screen; keeping the last width spares it
// a new layout when the user comes back.
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return [width, onLayout];
}
