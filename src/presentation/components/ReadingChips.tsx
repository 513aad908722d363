import { AppText, createThemedStyles, RADIUS, Row, SPACE } from '../../design-system';
import { splitFieldKey, type FieldKey } from '../../domain/entities/channel';
import type { MeasurementSource } from '../../domain/interpretation/measurement';
import { describeReading, formatParamName } from '../format/fieldText';
import { useLocalizer } from '../i18n/useLocalizer';

interface Props {
  source: MeasurementSource;
  fieldKeys: FieldKey[];
  /** Omits the channel's name, under a label that gives it. */
  isChannelImplied?: boolean;
}

/** Each value with the limit that it crosses: `EXTEM CT 96 s > 79`. */
export function ReadingChips({ source, fieldKeys, isChannelImplied }: Props) {
  const localizer = useLocalizer();
  const styles = useStyles();
  return (
    <Row wrap gap="xs">
      {fieldKeys.map((fieldKey) => {
        const { name, quantity, crossedLimit } = describeReading(source, fieldKey, localizer);
        return (
          <AppText key={fieldKey} variant="detail" style={styles.chip}>
            {isChannelImplied ? formatParamName(splitFieldKey(fieldKey).param) : name}{' '}
            <AppText variant="detailStrong">{quantity}</AppText>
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
