import { ActivityIndicator, View } from 'react-native';
import { AppText, Card, Column, createThemedStyles, RADIUS, Row, useColors } from '../../../design-system';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function LoadingStatus({ label }: { label: string }) {
  const colors = useColors();
  return (
    <Row accessible role="progressbar" aria-label={label} justify="center">
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <AppText variant="detail" color="headerSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** The outline of the rows to come. */
export function LoadingRows({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Column gap="md">
      <LoadingStatus label={label} />
      {ROW_OPACITIES.map((opacity) => (
        <Card aria-hidden key={opacity} style={{ opacity }}>
          <View style={[styles.bar, styles.title]} />
          <View style={[styles.bar, styles.detail]} />
          <View style={[styles.bar, styles.badge]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderRadius: RADIUS.full, backgroundColor: colors.border },
  title: { width: '45%', height: 16 },
  detail: { width: '60%', height: 10 },
  badge: { width: 96, height: 22 },
}));
