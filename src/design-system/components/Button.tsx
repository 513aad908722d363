import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SHADOWS, SPACE, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Appearance {
  foreground: ColorName;
  fill?: ColorName;
  hasShadow?: boolean;
}

const APPEARANCES = {
  primary: { foreground: 'onFill', fill: 'accent' },
  tonal: { foreground: 'accent', fill: 'accentSurface' },
  positive: { foreground: 'positive', fill: 'positiveSurface' },
  destructive: { foreground: 'onFill', fill: 'critical' },
  /** For a page header or a tinted panel. */
  raised: { foreground: 'accent', fill: 'card', hasShadow: true },
  raisedDestructive: { foreground: 'critical', fill: 'card', hasShadow: true },
  plain: { foreground: 'accent' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { foreground: 'secondary', fill: 'border' };
const DISABLED_PLAIN_APPEARANCE: Appearance = { foreground: 'secondary' };

interface Props {
  /** Also the accessible name when `isIconOnly` hides it. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: Props) {
  const { label, icon, variant = 'primary', size = 'regular', isIconOnly, isDisabled, isBusy } = props;
  const colors = useColors();
  const disabledAppearance = variant === 'plain' ? DISABLED_PLAIN_APPEARANCE : DISABLED_APPEARANCE;
  const { foreground, fill, hasShadow }: Appearance = isDisabled ? disabledAppearance : APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={props.onPress}
      testID={props.testID}
      style={[
        styles.button,
        !isIconOnly && styles[size],
        fill && { backgroundColor: colors[fill] },
        hasShadow && styles.shadow,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isIconOnly ? 22 : 18} color={foreground} />}
      {!isIconOnly && (
        <AppText
          variant={size === 'regular' ? 'bodyStrong' : 'detailStrong'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: RADIUS.full,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  compact: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  shadow: { boxShadow: SHADOWS.card },
  label: { textAlign: 'center' },
});
