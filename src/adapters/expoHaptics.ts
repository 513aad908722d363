import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../ports/Haptics';

export const expoHaptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
