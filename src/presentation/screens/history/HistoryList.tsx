import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type ViewStyle } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Row, SPACE } from '../../../design-system';
import { getCaseId, type Interpretation } from '../../../domain/entities/interpretation';
import { useBottomClearance } from '../../layout/useBottomClearance';
import { selectCaseSummaries, selectHistoryRows, type HistoryRow } from '../../store/historySelectors';
import { FIRST_PAGE_RECORD_COUNT } from '../../store/historyThunks';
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

interface Props {
  columnCount: number;
  columnStyle: ViewStyle;
  onDelete: (record: Interpretation) => void;
}

export function HistoryList({ columnCount, columnStyle, onDelete }: Props) {
  const rows = useAppSelector((state) => selectHistoryRows(state, columnCount));
  const caseSummaries = useAppSelector(selectCaseSummaries);
  const query = useAppSelector(({ history }) => history.query);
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
      initialNumToRender={FIRST_PAGE_RECORD_COUNT / columnCount}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setOpenSwipeable(null)}
      ListHeaderComponent={HistoryNotices}
      ListEmptyComponent={EmptyListMessage}
      ListFooterComponent={rows.length > 0 ? ListFooter : undefined}
      contentContainerStyle={[columnStyle, { paddingBottom: bottomClearance + UNDO_BAR_CLEARANCE }]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACE.xxs, paddingBottom: SPACE.sm } });
