import { createContext, useMemo, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACE } from '../../design-system';
import { KEYPAD_TOOLBAR_HEIGHT } from '../components/keypad/KeypadToolbar';

export type ViewHandle = ComponentRef<typeof View>;

interface PageScroller {
  /** Scrolls back to `view` when its top edge is above the visible area. */
  revealTop(view: ViewHandle | null): void;
  scrollToStart(): void;
}

export const PageScrollerContext = createContext<PageScroller | null>(null);

/** The room kept under the caret: for the rest of its field, or also for one more row and an inline error. */
const CARET_CLEARANCE = { shortWindow: 64, tallWindow: 160 };
const TALL_WINDOW_MIN_HEIGHT = 780;

export function PageScrollView({ bottomPadding, children }: { bottomPadding: number; children: ReactNode }) {
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_MIN_HEIGHT;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewHandle>(null);
  const scrollOffsetRef = useRef(0);

  const scroller = useMemo<PageScroller>(
    () => ({
      revealTop(view) {
        if (!contentRef.current) return;
        view?.measureLayout(contentRef.current, (_left, top) => {
          if (top < scrollOffsetRef.current) scrollRef.current?.scrollTo({ y: top - SPACE.sm });
        });
      },
      scrollToStart: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
    }),
    [],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      testID="page-scroll-view"
      bottomOffset={KEYPAD_TOOLBAR_HEIGHT + CARET_CLEARANCE[isTallWindow ? 'tallWindow' : 'shortWindow']}
      extraKeyboardSpace={KEYPAD_TOOLBAR_HEIGHT}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={{ paddingBottom: bottomPadding }}>
        <PageScrollerContext value={scroller}>{children}</PageScrollerContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
