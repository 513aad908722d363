import { memo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText, createThemedStyles, Icon, RADIUS, SHADOWS, SPACE, Touchable } from '../../../design-system';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseSummary } from '../../store/historySelectors';
import { describeRecord } from './describeRecord';
import { RecordSummary } from './RecordSummary';

interface DeleteButtonProps {
  /** 0 while the row is closed, 1 when it is open. */
  progress: SharedValue<number>;
  isRevealed: boolean;
  onPress: () => void;
}

function DeleteButton({ progress, isRevealed, onPress }: DeleteButtonProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  // Behind a closed row, the red fill would show at the antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={visibilityStyle}>
      <Touchable aria-label={t('history.delete')} onPress={onPress} style={styles.deleteButton}>
        <Icon name="trash-outline" size={22} color="onFill" />
        <AppText variant="detailStrong" color="onFill">
          {t('history.delete')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

/** The case summary is spread into primitives, so that a background batch renders no unchanged row. */
interface Props extends Partial<CaseSummary> {
  record: Interpretation;
  onSwipeOpen: (swipeable: SwipeableMethods | null) => void;
  onDelete: (record: Interpretation) => void;
}

/** A tap reopens the record. A swipe or a long press reveals Delete, which a screen reader has as an action. */
export const SwipeableRecord = memo(function SwipeableRecord(props: Props) {
  const { record, onSwipeOpen, onDelete, ...caseSummary } = props;
  const localizer = useLocalizer();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const recordText = describeRecord(record, caseSummary, localizer);

  const markOpen = () => {
    setIsOpen(true);
    onSwipeOpen(swipeableRef.current);
  };
  const openResults = () => {
    Keyboard.dismiss();
    onSwipeOpen(null);
    navigation.navigate('SavedResults', { record });
  };
  const deleteRecord = () => {
    // The keyboard would cover Undo.
    Keyboard.dismiss();
    onSwipeOpen(null);
    onDelete(record);
  };

  return (
    <View testID={isOpen ? 'overflow-allowed' : undefined} style={styles.frame}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        childrenContainerStyle={styles.card}
        onSwipeableOpenStartDrag={markOpen}
        onSwipeableWillOpen={markOpen}
        onSwipeableClose={() => setIsOpen(false)}
        renderRightActions={(progress) => (
          <DeleteButton progress={progress} isRevealed={isOpen} onPress={deleteRecord} />
        )}
      >
        <Touchable
          testID="history-record"
          aria-label={recordText.spokenSummary}
          accessibilityActions={[{ name: 'delete', label: localizer.t('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteRecord()}
          onPress={isOpen ? undefined : openResults}
          onLongPress={() => swipeableRef.current?.openRight()}
          style={styles.content}
        >
          <RecordSummary record={record} recordText={recordText} />
        </Touchable>
      </ReanimatedSwipeable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: SHADOWS.card },
  swipeable: { flexGrow: 1, borderRadius: RADIUS.card },
  card: { flexGrow: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md + SPACE.xxs },
  deleteButton: {
    flexGrow: 1,
    minWidth: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.critical,
  },
}));
