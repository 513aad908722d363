import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { AppText, Button, PALETTES, RADIUS, Row, SPACE, useAnnouncement } from '../../../../design-system';
import type { Photo } from '../../../../ports/PhotoFiles';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { ViewfinderPage } from './ViewfinderPage';

interface Props {
  /** `null` until the upright copy is written. */
  photo: Photo | null;
  onCancel: () => void;
}

export function ReadingPage({ photo, onCancel }: Props) {
  const { t } = useLocalizer();
  useAnnouncement(t('scan.reading.title'));
  const controls = (
    <>
      <AppText variant="detail" color="secondary" style={styles.note}>
        {t('scan.reading.note')}
      </AppText>
      <Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <ViewfinderPage controls={controls}>
      {photo && <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />}
      <View style={styles.scrim}>
        <Row
          accessible
          role="progressbar"
          aria-label={t('scan.reading.title')}
          gap="md"
          style={styles.progress}
        >
          <ActivityIndicator aria-hidden color={PALETTES.dark.accent} />
          <AppText variant="cardTitle">{t('scan.reading.title')}</AppText>
        </Row>
      </View>
    </ViewfinderPage>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    backgroundColor: PALETTES.dark.scrim,
  },
  progress: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.field,
  },
  note: { textAlign: 'center' },
});
