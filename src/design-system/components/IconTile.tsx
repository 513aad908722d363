import { View } from 'react-native';
import { useColors } from '../theme';
import { TONES, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 32 }: Props) {
  const colors = useColors();
  const { foreground, surface } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: colors[surface],
      }}
    >
      <Icon name={icon} size={size * 0.56} color={foreground} />
    </View>
  );
}
