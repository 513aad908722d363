import { StyleSheet } from 'react-native';
import { AppText, Column, GroupedList, IconTile, Row, SPACE } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';

const POINTS = [
  { key: 'purpose', icon: 'school-outline' },
  { key: 'verify', icon: 'checkmark-done-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
  { key: 'independence', icon: 'flag-outline' },
] as const;

export function DisclaimerPoints() {
  const { t } = useLocalizer();
  return (
    <GroupedList>
      {POINTS.map(({ key, icon }) => (
        <Row key={key} gap="md" align="flex-start" style={styles.point}>
          <IconTile icon={icon} />
          <Column fill gap="xxs">
            <AppText variant="bodyStrong">{t(`common.disclaimer.${key}.title`)}</AppText>
            <AppText color="secondary">{t(`common.disclaimer.${key}.body`)}</AppText>
          </Column>
        </Row>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({ point: { paddingVertical: SPACE.md } });
