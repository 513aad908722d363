import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  AppText,
  createThemedStyles,
  FrostedPill,
  Icon,
  SPACE,
  Touchable,
  type IconName,
} from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';
import { HeaderWash } from '../layout/HeaderWash';
import { useLayoutClass } from '../layout/useLayoutClass';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; idle: IconName }> = {
  Entry: { selected: 'add-circle', idle: 'add-circle-outline' },
  History: { selected: 'time', idle: 'time-outline' },
  Algorithm: { selected: 'git-network', idle: 'git-network-outline' },
  Guide: { selected: 'book', idle: 'book-outline' },
  Settings: { selected: 'settings', idle: 'settings-outline' },
};

// iOS maps the tab role to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} size={22} color={color} />
      {/* Five labels share one row, so they keep their size, as in the system tab bar. */}
      <AppText variant="label" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { hasSideBar } = useLayoutClass();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible && !hasSideBar) return null;

  const containerStyle = hasSideBar
    ? [styles.sideContainer, { paddingLeft: insets.left + SPACE.md }]
    : [styles.bottomContainer, { paddingBottom: Math.max(insets.bottom, SPACE.md) }];
  return (
    <View style={containerStyle} onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
      {hasSideBar && <HeaderWash />}
      <FrostedPill role="tablist" style={hasSideBar ? styles.sidePill : styles.bottomPill}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </FrostedPill>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomContainer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  bottomPill: { flexDirection: 'row', padding: SPACE.xs },
  sideContainer: { justifyContent: 'center', paddingRight: SPACE.md, backgroundColor: colors.canvas },
  sidePill: { width: 84, gap: SPACE.sm, padding: SPACE.xs },
  tab: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: 28,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  label: { fontSize: 11, letterSpacing: -0.1 },
}));
