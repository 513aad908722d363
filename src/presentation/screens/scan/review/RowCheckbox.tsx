import { View } from 'react-native';
import { AppText, createThemedStyles, Icon, SPACE, Touchable } from '../../../../design-system';
import { splitFieldKey } from '../../../../domain/entities/channel';
import { formatFieldName, formatParamName } from '../../../format/fieldText';
import { useLocalizer } from '../../../i18n/useLocalizer';
import type { ReviewRow } from './reviewRows';

export function RowCheckbox({ row, onPress }: { row: ReviewRow; onPress: () => void }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('scan.review.include', { field: formatFieldName(row.fieldKey) })}
      aria-checked={row.isIncluded}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.box, row.isIncluded && styles.checkedBox]}>
        {row.isIncluded && <Icon name="checkmark" size={18} color="onFill" />}
      </View>
      <AppText variant="bodyStrong" color={row.isIncluded ? 'text' : 'secondary'}>
        {formatParamName(splitFieldKey(row.fieldKey).param)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.secondary,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
