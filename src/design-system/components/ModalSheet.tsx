import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { MOTION_DURATION_MS, RADIUS, SPACE } from '../tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Stack';

interface Props {
  title: string;
  closeLabel: string;
  /** Called by the close button, the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, visible while it is mounted. */
export function ModalSheet({ title, closeLabel, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <Button isIconOnly icon="close" variant="tonal" label={closeLabel} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
}));
