import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Row, SPACE } from '../../../design-system';
import { getCaseId, type Interpretation } from '../../../domain/entities/interpretation';
import { useBottomClearance } from '../../layout/useBottomClearance';
import { selectCaseSummaries, selectHistoryRows, type HistoryRow } from '../../store/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { DayTitle, useTodayStartMs } from './DayTitle';
import { EmptyListMessage } from './EmptyListMessage';
import { HistoryNotices } from './HistoryNotices';
import { ListFooter } from './ListFooter';
import { SwipeableRecord } from './SwipeableRecord';

/** Lets the last row scroll clear of the undo bar. */
const UNDO_BAR_CLEARANCE = 64;
/** In screen heights. The default of 21 keeps over a hundred curves and gesture handlers mounted. */
const RENDER_WINDOW_SIZE = 7;

const TYPICAL_ROW_HEIGHT = 140;
/** A batch blocks the JavaScript thread, and with it the search field. */
const RENDER_BATCH_ROW_COUNT = 3;

interface Props {
  columnCount: number;
  columnStyle: ViewStyle;
  onDelete: (record: Interpretation) => void;
}

const RecordList = memo(function RecordList({
  query,
  columnCount,
  columnStyle,
  onDelete,
}: Props & { query: string }) {
  const rows = useAppSelector((state) => selectHistoryRows(state, query, columnCount));
  const caseSummaries = useAppSelector(selectCaseSummaries);
  const { height } = useWindowDimensions();
  const todayStartMs = useTodayStartMs();
  const bottomClearance = useBottomClearance();

  const listRef = useRef<FlatList<HistoryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // At most one row shows its Delete button.
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);
  const setOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  const renderRow = ({ item: { dayStartMs, records } }: { item: HistoryRow }) => (
    <Column gap="sm" style={styles.row}>
      {dayStartMs !== null && <DayTitle dayStartMs={dayStartMs} todayStartMs={todayStartMs} />}
      <Row gap="md" align="stretch">
        {records.map((record) => (
          <SwipeableRecord
            key={record.id}
            record={record}
            {...caseSummaries.get(getCaseId(record))}
            onSwipeOpen={setOpenSwipeable}
            onDelete={onDelete}
          />
        ))}
        {records.length < columnCount && <Column fill />}
      </Row>
    </Column>
  );

  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={Math.ceil(height / TYPICAL_ROW_HEIGHT)}
      maxToRenderPerBatch={RENDER_BATCH_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setOpenSwipeable(null)}
      ListHeaderComponent={HistoryNotices}
      ListEmptyComponent={EmptyListMessage}
      ListFooterComponent={rows.length > 0 ? <ListFooter query={query} /> : undefined}
      contentContainerStyle={[columnStyle, { paddingBottom: bottomClearance + UNDO_BAR_CLEARANCE }]}
    />
  );
});

/** The list follows the search at low priority, so that a keystroke is drawn before its rows mount. */
export function HistoryList(props: Props) {
  const query = useDeferredValue(useAppSelector(({ history }) => history.query));
  return <RecordList {...props} query={query} />;
}

const styles = StyleSheet.create({ row: { paddingTop: SPACE.xxs, paddingBottom: SPACE.sm } });
