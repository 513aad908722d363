import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColors } from '../../design-system';

/** The blue gradient behind the top of its parent. */
export function HeaderWash() {
  const colors = useColors();
  return <LinearGradient colors={[colors.headerWash, colors.canvas]} style={styles.wash} />;
}

const styles = StyleSheet.create({ wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 } });
