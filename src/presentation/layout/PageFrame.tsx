import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, createThemedStyles, MAX_WIDTH, MIN_TOUCH_SIZE, SPACE, useColors } from '../../design-system';
import { FieldRegistry, FieldRegistryContext } from '../components/keypad/fieldRegistry';
import { KeypadToolbar } from '../components/keypad/KeypadToolbar';
import { HeaderWash } from './HeaderWash';
import { PageScrollView } from './PageScrollView';
import { useBottomClearance } from './useBottomClearance';
import { useLayoutClass } from './useLayoutClass';

type PageWidth = keyof typeof MAX_WIDTH;

export interface PageProps {
  children: ReactNode;
  /** `wide` is for `TwoColumns`; it falls back to `readable` while there is one column. */
  width?: PageWidth;
  /** False when the content scrolls or fills the page by itself. It then adds its own margins and clearance. */
  isScrollable?: boolean;
  /** Docked under the content, on an opaque bar. */
  footer?: ReactNode;
  /** Covers the end of the content, above the tab bar. */
  floatingFooter?: ReactNode;
  /** A compact button on the keypad toolbar. */
  keypadAction?: ReactNode;
}

interface Props extends PageProps {
  header?: ReactNode;
  isHeaderPinned?: boolean;
}

export function getPageColumnStyle(width: PageWidth): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_WIDTH[width] + 2 * SPACE.lg,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  };
}

/** The background, safe areas, scrolling and keypad toolbar of every screen. */
export function PageFrame(props: Props) {
  const { header, children, footer, floatingFooter, width = 'readable', isScrollable = true } = props;
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const { hasTwoColumns } = useLayoutClass();
  const [fieldRegistry] = useState(() => new FieldRegistry());
  const [floatingFooterHeight, setFloatingFooterHeight] = useState(0);

  const columnStyle = getPageColumnStyle(hasTwoColumns ? width : 'readable');
  const headerView = <View style={[columnStyle, styles.header]}>{header}</View>;
  const isHeaderPinned = props.isHeaderPinned || !isScrollable;
  // A footer whose content renders nothing is only its padding high.
  const hasFooterBackdrop = Boolean(floatingFooter) && floatingFooterHeight >= MIN_TOUCH_SIZE;
  const coveredHeight = (footer ? 0 : bottomClearance) + (floatingFooter ? floatingFooterHeight : 0);

  return (
    <FieldRegistryContext value={fieldRegistry}>
      <View style={styles.page}>
        <HeaderWash />
        <Column fill style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}>
          {isHeaderPinned && headerView}
          {isScrollable ? (
            <PageScrollView bottomPadding={coveredHeight + SPACE.lg}>
              {!isHeaderPinned && headerView}
              <Column gap="md" style={columnStyle}>
                {children}
              </Column>
            </PageScrollView>
          ) : (
            <Column fill>{children}</Column>
          )}
          {hasFooterBackdrop ? (
            <View style={styles.footerBackdrop}>
              <LinearGradient colors={[`${colors.canvas}00`, colors.canvas]} style={styles.fade} />
              <View style={[styles.opaqueCanvas, { height: coveredHeight }]} />
            </View>
          ) : null}
          {floatingFooter ? (
            <View
              onLayout={({ nativeEvent }) => setFloatingFooterHeight(nativeEvent.layout.height)}
              style={[styles.floatingFooter, { bottom: footer ? 0 : bottomClearance }]}
            >
              {floatingFooter}
            </View>
          ) : null}
        </Column>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomClearance, SPACE.md) }]}>
            <Column gap="sm" style={getPageColumnStyle('readable')}>
              {footer}
            </Column>
          </View>
        ) : null}
        <KeypadToolbar action={props.keypadAction} />
      </View>
    </FieldRegistryContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },

  header: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
  footerBackdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  fade: { height: SPACE.lg },
  opaqueCanvas: { backgroundColor: colors.canvas },
  floatingFooter: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    pointerEvents: 'box-none',
  },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
