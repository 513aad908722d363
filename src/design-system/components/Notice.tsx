import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACE, TONES, type Tone } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  warning: 'warning',
  critical: 'alert-circle',
  positive: 'checkmark-circle',
};

const BORDER_ALPHA = '29';

interface Props {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Has the screen reader speak the message when it appears. */
  isAnnounced?: boolean;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
}

export function Notice({ tone, message, title, icon, isAnnounced, children }: Props) {
  const colors = useColors();
  const { foreground, surface } = TONES[tone];
  const borderColor = `${colors[foreground]}${BORDER_ALPHA}`;
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[surface], borderColor }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={foreground} />
      <Column fill gap="xxs">
        {title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
        <AppText variant="detail">{message}</AppText>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.field },
  actions: { marginTop: SPACE.xs },
});
