import { useContext, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { AppText, Button, createThemedStyles, Row, SPACE } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { FieldRegistryContext } from './fieldRegistry';

export const KEYPAD_TOOLBAR_HEIGHT = 52;

/** Rides on the keyboard, because the iOS decimal pad has no return key. `action` is a compact button. */
export function KeypadToolbar({ action }: { action?: ReactNode }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const registry = useContext(FieldRegistryContext);
  const field = useSyncExternalStore(registry.subscribe, registry.getFocusedField);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible || !field) return null;

  const { previousIndex, nextIndex } = registry.findAdjacentIndexes(field.index);
  const renderArrow = (icon: 'chevron-up' | 'chevron-down', label: string, index: number | undefined) => (
    <Button
      isIconOnly
      variant="plain"
      icon={icon}
      label={label}
      isDisabled={index === undefined}
      onPress={() => index !== undefined && registry.focus(index)}
    />
  );

  return (
    <KeyboardStickyView style={styles.anchor}>
      <Row gap="xxs" testID="keypad-toolbar" style={styles.toolbar}>
        {renderArrow('chevron-up', t('common.keypad.previous'), previousIndex)}
        {renderArrow('chevron-down', t('common.keypad.next'), nextIndex)}
        <AppText aria-hidden variant="detail" color="secondary" numberOfLines={2} style={styles.fieldName}>
          {field.name}
        </AppText>
        {action}
        <Button
          variant="plain"
          size="compact"
          label={t('common.keypad.done')}
          onPress={() => Keyboard.dismiss()}
        />
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toolbar: {
    minHeight: KEYPAD_TOOLBAR_HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  fieldName: { flex: 1, textAlign: 'center' },
}));
