import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACE, TONES, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: Props) {
  const colors = useColors();
  const { foreground, surface } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.full },
});
