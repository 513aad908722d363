import { useEffect } from 'react';
import { createThemedStyles } from '../theme';
import { RADIUS, SHADOWS, SPACE } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const UNDO_TIMEOUT_MS = 10_000;

interface Props {
  message: string;
  undoLabel: string;
  onUndo: () => void;
  /** A new function identity restarts the timeout. */
  onTimeout: () => void;
}

export function UndoBar({ message, undoLabel, onUndo, onTimeout }: Props) {
  const styles = useStyles();
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onTimeout, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onTimeout]);

  return (
    <Row justify="space-between" style={styles.bar}>
      <AppText color="onFill">{message}</AppText>
      <Touchable onPress={onUndo} style={styles.action}>
        <AppText variant="bodyStrong" color="onFill">
          {undoLabel}
        </AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
