import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands in for a screen's content when it is empty or has failed. */
export function StatusMessage({ icon, title, message, tone, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl },
  text: { textAlign: 'center', maxWidth: 420 },
  actions: { width: '100%', maxWidth: 320, marginTop: SPACE.sm },
});
