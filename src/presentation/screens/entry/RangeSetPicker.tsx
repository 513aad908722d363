import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Column, DividedColumn, Icon, SPACE, Touchable } from '../../../design-system';
import { RANGE_SET_IDS, type RangeSetId } from '../../../domain/entities/rangeSet';
import { RangeSetOption } from '../../components/RangeSetOption';
import { Sheet } from '../../components/Sheet';
import { formatRangeSetName } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { selectEntryRangeSet } from '../../store/entrySelectors';
import { caseDetailsChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Names the set in use, and lets the user pick another for this case. */
export function RangeSetPicker() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const rangeSet = useAppSelector(selectEntryRangeSet);
  const rangeSetName = formatRangeSetName(rangeSet, localizer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  const pickRangeSet = (rangeSetOverrideId: RangeSetId) => {
    dispatch(caseDetailsChanged({ rangeSetOverrideId }));
    setIsSheetOpen(false);
  };

  return (
    <Column>
      <Touchable
        aria-label={`${t('entry.ranges')} ${rangeSetName}`}
        testID="range-set-button"
        onPress={openSheet}
        style={styles.button}
      >
        <Icon name="options-outline" size={18} color="secondary" />
        <AppText variant="detail" color="secondary">
          {t('entry.ranges')}{' '}
          <AppText variant="detailStrong" color="accent">
            {rangeSetName}
          </AppText>
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {rangeSet.id === 'pediatric' && (
        <AppText variant="caption" color="secondary" style={styles.note}>
          {t('clinical.rangeSetNote.pediatric')}
        </AppText>
      )}
      {isSheetOpen && (
        <Sheet title={t('entry.rangeSheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <DividedColumn>
            {RANGE_SET_IDS.map((id) => (
              <RangeSetOption
                key={id}
                rangeSetId={id}
                isSelected={id === rangeSet.id}
                onPress={() => pickRangeSet(id)}
              />
            ))}
          </DividedColumn>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  note: { paddingBottom: SPACE.md },
});
