import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Button, Notice, Row } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';

export type SaveStatus = 'unsaved' | 'saving' | 'saved' | 'failed';

/** Below this window width, three labels fit one row only without their icons. */
const ICON_MIN_WIDTH = 360;

interface Props {
  saveStatus: SaveStatus;
  onEditValues: () => void;
  /** Absent for a record that is already stored. */
  onSave?: () => void;
  onReport: () => void;
}

export function ResultsFooter({ saveStatus, onEditValues, onSave, onReport }: Props) {
  const { t } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= ICON_MIN_WIDTH * fontScale;
  const isSaved = saveStatus === 'saved';
  const saveIcon = isSaved ? 'checkmark-circle' : 'bookmark-outline';
  return (
    <>
      {saveStatus === 'failed' && <Notice isAnnounced tone="critical" message={t('results.saveFailed')} />}
      <Row wrap align="stretch">
        <Button
          variant="tonal"
          size="compact"
          label={t('results.editValues')}
          onPress={onEditValues}
          style={styles.button}
        />
        <Button
          variant={isSaved ? 'positive' : 'tonal'}
          size="compact"
          icon={hasIcons ? saveIcon : undefined}
          label={t(isSaved ? 'results.saved' : 'results.save')}
          isBusy={saveStatus === 'saving'}
          onPress={() => !isSaved && onSave?.()}
          style={styles.button}
        />
        <Button
          size="compact"
          icon={hasIcons ? 'document-text-outline' : undefined}
          label={t('results.report')}
          onPress={onReport}
          style={styles.button}
        />
      </Row>
      <AppText variant="caption" color="secondary" style={styles.disclaimer}>
        {t('common.disclaimer.footer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 48 },
  disclaimer: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
