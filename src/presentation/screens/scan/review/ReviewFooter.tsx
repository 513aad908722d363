import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Icon, SPACE, Touchable } from '../../../../design-system';
import { FieldRegistryContext } from '../../../components/keypad/fieldRegistry';
import { formatFieldName } from '../../../format/fieldText';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getFieldIndex } from '../../entry/fieldIndexes';
import { findBlockingRow, type ReviewRow } from './reviewRows';

export function ReviewFooter({ rows, onApply }: { rows: ReviewRow[]; onApply: () => void }) {
  const { t } = useLocalizer();
  const registry = useContext(FieldRegistryContext);
  const blockingRow = findBlockingRow(rows);
  const includedCount = rows.filter(({ isIncluded }) => isIncluded).length;
  const hintText =
    blockingRow && t('scan.review.correctRow', { field: formatFieldName(blockingRow.fieldKey) });

  return (
    <>
      {blockingRow && (
        <Touchable
          aria-label={hintText}
          onPress={() => registry.focus(getFieldIndex(blockingRow.fieldKey))}
          style={styles.hint}
        >
          <Icon name="alert-circle" size={16} color="critical" />
          <AppText variant="detailStrong" color="critical">
            {hintText}
          </AppText>
        </Touchable>
      )}
      <Button
        testID="apply-button"
        icon={includedCount > 0 ? 'checkmark' : undefined}
        label={
          includedCount > 0
            ? t('scan.review.apply', { count: includedCount })
            : t('scan.review.nothingIncluded')
        }
        isDisabled={includedCount === 0 || blockingRow !== undefined}
        onPress={onApply}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginVertical: -SPACE.sm,
  },
});
