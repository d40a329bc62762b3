import {useEffect, useMemo, useRef} from 'react';
import {CardSlice, ListPage, Stack} from '../../../components';

const HEADER = {};
// The list's own header, which holds the page's other content, is its item 0.
const STICKY = [1];

// Rows are keyed by place, so that sorting refills them instead of rebuilding them.
const placeOf = (row, index) => String(index);

// A page that ends in a long table, whose `header` stays in view. A new `order`
// brings the first rows back into view.
export function TablePage({
  header,
  rows,

  renderRow,
  order,
  onEndReached,
  footer,
  children,
  ...page
}) {
  const list = useRef(null);
  const place = useRef({scrolled: 0, tableTop: 0}).current;
  const hasHeader = Boolean(header) && rows.length > 0;
  const data = useMemo(
    () => (hasHeader ? [HEADER, ...rows] : rows),
    [hasHeader, rows],
  );

  useEffect(() => {
    if (place.scrolled > place.tableTop) {
      list.current.scrollToOffset({offset: place.tableTop, animated: false});
    }
  }, [order, place]);

  const renderItem = ({item, index}) => (
    <CardSlice first={index === 0} last={index === data.length - 1}>
      {item === HEADER ? header : renderRow(item)}
    </CardSlice>
  );

  return (
    <ListPage
      {...page}
      list={{
        ref: list,
        data,
        renderItem,
        keyExtractor: placeOf,
        stickyHeaderIndices: hasHeader ? STICKY : undefined,
        // Android would switch clipping on and off as the sticky header comes and goes.
        removeClippedSubviews: false,
        initialNumToRender: 10,
        maxToRenderPerBatch: 4,
        windowSize: 3,
        onEndReached,
        onScroll: ({nativeEvent}) => {
          place.scrolled = nativeEvent.contentOffset.y;
        },
        ListFooterComponent: <>{footer}</>,
      }}>
      <Stack
        onLayout={({nativeEvent}) => {
          place.tableTop = nativeEvent.layout.height;
        }}>
        {children}
      </Stack>
    </ListPage>
  );
}
