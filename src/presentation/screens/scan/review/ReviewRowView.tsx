import { memo, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Column, Row, SPACE, TONES } from '../../../../design-system';
import { splitFieldKey } from '../../../../domain/entities/channel';
import type { Photo } from '../../../../ports/PhotoFiles';
import { FieldError } from '../../../components/keypad/FieldError';
import { FieldRegistryContext } from '../../../components/keypad/fieldRegistry';
import { FormField } from '../../../components/keypad/FormField';
import { BLANK_VALUE_TEXT, formatFieldError, formatFieldName, getFieldUnit } from '../../../format/fieldText';
import type { Localizer } from '../../../i18n/createLocalizer';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getFieldIndex } from '../../entry/fieldIndexes';
import { PhotoExcerpt } from '../photo/PhotoExcerpt';
import { editRowText, getRowStatus, isBlank, parseRowText, type ReviewRow } from './reviewRows';
import { RowCheckbox } from './RowCheckbox';
import { STATUS_APPEARANCES } from './statusAppearances';

/** At a font scale of 1. */
const FIELD_WIDTH = 88;
const BADGE_WIDTH = 98;

/** The reasons stay after an edit, so that the list does not move under the keypad. */
function describeDoubts({ scanRow }: ReviewRow, { t }: Localizer): string {
  if (!scanRow) return t('scan.review.missingValue');
  return scanRow.reasons.map((reason) => t(`scan.reason.${reason}`)).join(' ');
}

interface Props {
  row: ReviewRow;
  /** When set, the part of this photo that holds the value is shown under the row. */
  excerptPhoto: Photo | null;
  onChange: (row: ReviewRow) => void;
}

export const ReviewRowView = memo(function ReviewRowView({ row, excerptPhoto, onChange }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { fontScale } = useWindowDimensions();
  const registry = useContext(FieldRegistryContext);

  const { fieldKey } = row;
  const index = getFieldIndex(fieldKey);
  const name = formatFieldName(fieldKey);
  const unit = getFieldUnit(fieldKey);
  const status = getRowStatus(row);
  const appearance = STATUS_APPEARANCES[status];
  const statusLabel = t(`scan.status.${status}`);
  const doubtText = describeDoubts(row, localizer);
  const { errorCode } = parseRowText(row);
  const errorText = errorCode && formatFieldError(errorCode, splitFieldKey(fieldKey).param, localizer);

  const toggleRow = () => {
    if (isBlank(row.text)) registry.focus(index);
    else onChange({ ...row, isIncluded: !row.isIncluded });
  };

  return (
    <Column gap="xs" style={styles.row}>
      <Row wrap gap="xs">
        <RowCheckbox row={row} onPress={toggleRow} />
        <View
          testID={`scan-field-frame-${fieldKey}`}
          style={[styles.field, { width: FIELD_WIDTH * fontScale }]}
        >
          <FormField
            isNumeric

            index={index}
            name={name}
            testID={`scan-field-${fieldKey}`}
            aria-label={[name, t(`clinical.spokenUnit.${unit}`), statusLabel, errorText]
              .filter(Boolean)
              .join(', ')}
            tone={errorCode ? 'critical' : 'neutral'}
            placeholder={BLANK_VALUE_TEXT}
            value={row.text}
            onChangeText={(text) => onChange(editRowText(row, text))}
          />
          <AppText aria-hidden variant="caption" color="secondary" style={styles.unit}>
            {unit}
          </AppText>
        </View>
        <Column aria-hidden align="flex-end" style={{ minWidth: BADGE_WIDTH * fontScale }}>
          <Badge {...appearance} label={statusLabel} />
        </Column>
      </Row>
      {errorText && <FieldError message={errorText} />}
      {doubtText !== '' && (
        <Row wrap justify="space-between" style={styles.doubts}>
          <AppText
            variant="detail"
            color={status === 'edited' ? 'secondary' : TONES[appearance.tone].foreground}
            style={{ flexGrow: 1, flexBasis: FIELD_WIDTH * fontScale }}
          >
            {doubtText}
          </AppText>
          {excerptPhoto && row.scanRow?.box && <PhotoExcerpt photo={excerptPhoto} box={row.scanRow.box} />}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  field: { maxWidth: '100%', justifyContent: 'center' },
  unit: { position: 'absolute', right: SPACE.sm, pointerEvents: 'none' },
  doubts: { paddingBottom: SPACE.xxs },
});
