import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useColors } from '../theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TONES } from '../tokens';
import { FONT_FAMILY, TEXT_STYLES } from '../typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export interface InputHandle {
  focus(): void;
}

export interface InputTileProps extends Omit<TextInputProps, 'style' | 'children' | 'selectTextOnFocus'> {
  /** The whole name that a screen reader speaks; the visible texts are hidden from it. */
  'aria-label': string;
  label?: string;
  /** Beside the label, such as the unit. */
  hint?: string;
  /** Under the value, such as its range. */
  caption?: string;
  tone?: 'neutral' | 'warning' | 'critical';
  /** After the value. Gives `tone` a sign other than color. */
  icon?: IconName;
  /** Uses the decimal keypad, and selects the value on focus so that typing replaces it. */
  isNumeric?: boolean;
  /** Uses the card color, where the field color would not stand out. */
  isOnTint?: boolean;
  /** Uses smaller digits, for a value that would not fit otherwise. */
  isCondensed?: boolean;
  /** Under the caption. */
  children?: ReactNode;
  ref?: Ref<InputHandle>;
}

/** A labeled text input whose whole surface takes the focus. */
export function InputTile(props: InputTileProps) {
  const {
    label,
    hint,
    caption,
    tone = 'neutral',
    icon,
    isNumeric,
    isOnTint,
    isCondensed,
    children,
    ref,
    ...inputProps
  } = props;
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  // On Android, selectTextOnFocus selects at the first layout after the focus. That layout comes when the
  // first digit makes the icon appear, and the second digit would then replace the first.
  const isAndroid = Platform.OS === 'android';
  const selectValue = () => inputProps.value && inputRef.current?.setSelection(0, inputProps.value.length);

  const { foreground, surface } = TONES[tone];
  const valueColor = tone === 'neutral' ? 'text' : foreground;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.tile,
        { backgroundColor: colors[isOnTint && tone === 'neutral' ? 'card' : surface] },
        isFocused && styles.focused,
      ]}
    >
      {label !== undefined && (
        <AppText aria-hidden variant="label" color={valueColor}>
          {label}{' '}
          <AppText variant="caption" color={foreground}>
            {hint}
          </AppText>
        </AppText>
      )}
      <Row gap="xxs">
        <TextInput
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          keyboardType={isNumeric ? 'decimal-pad' : 'default'}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          {...inputProps}
          ref={inputRef}
          selectTextOnFocus={isNumeric && !isAndroid}
          onFocus={(event) => {
            setIsFocused(true);
            if (isNumeric && isAndroid) selectValue();
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            isNumeric ? TEXT_STYLES.fieldValue : styles.text,
            isCondensed && styles.condensed,
            { color: colors[valueColor] },
          ]}
        />
        {icon && <Icon name={icon} size={16} color={foreground} />}
      </Row>
      {caption !== undefined && (
        <AppText aria-hidden variant="caption" color={foreground}>
          {caption}
        </AppText>
      )}
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  focused: { borderColor: colors.accent },
  // The tile's border shows the focus, so the input draws no outline of its own.
  input: { flex: 1, minWidth: 0, minHeight: 28, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  condensed: { fontSize: 15 },
  text: { fontFamily: FONT_FAMILY.semibold, fontSize: 17 },
}));
