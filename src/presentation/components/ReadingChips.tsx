import { AppText, createThemedStyles, RADIUS, Row, SPACE } from '../../design-system';
import type { FieldKey } from '../../domain/entities/channel';
import type { MeasurementSource } from '../../domain/interpretation/measurement';
import { describeReading } from '../format/fieldText';
import { useLocalizer } from '../i18n/useLocalizer';

/** Each value with the limit that it crosses: `EXTEM CT 96 s > 79`. */
export function ReadingChips({ source, fieldKeys }: { source: MeasurementSource; fieldKeys: FieldKey[] }) {
  const localizer = useLocalizer();
  const styles = useStyles();
  return (
    <Row wrap gap="xs">
      {fieldKeys.map((fieldKey) => {
        const { name, quantity, crossedLimit } = describeReading(source, fieldKey, localizer);
        return (
          <AppText key={fieldKey} variant="detail" style={styles.chip}>
            {name} <AppText variant="detailStrong">{quantity}</AppText>
            {crossedLimit && ` ${crossedLimit}`}
          </AppText>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
