import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, SPACE } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';
import { FindingDetails } from './FindingDetails';

/** A finding with a link to its pattern in the Guide, which opens on the case's range set. */
export function FindingCard(props: ComponentProps<typeof FindingDetails>) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const guideParams = { code: props.finding.code, rangeSetId: props.evaluatedCase.rangeSet.id };
  return (
    <Card style={styles.card}>
      <FindingDetails {...props} />
      <Button
        variant="plain"
        size="compact"
        icon="book-outline"
        label={t('results.aboutPattern')}
        onPress={() => navigation.navigate('GuidePattern', guideParams)}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.xs },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
