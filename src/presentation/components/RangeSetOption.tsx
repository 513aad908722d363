import { GroupedListItem } from '../../design-system';
import type { RangeSetId } from '../../domain/entities/rangeSet';
import { formatRangeSetName } from '../format/caseText';
import { useLocalizer } from '../i18n/useLocalizer';
import { useAppSelector } from '../store/hooks';
import { selectRangeSet } from '../store/settingsSlice';

interface Props {
  rangeSetId: RangeSetId;
  isSelected: boolean;
  onPress: () => void;
}

/** A range set as a radio option, with the patients that it is for. */
export function RangeSetOption({ rangeSetId, isSelected, onPress }: Props) {
  const localizer = useLocalizer();
  const rangeSet = useAppSelector((state) => selectRangeSet(state, rangeSetId));
  return (
    <GroupedListItem
      title={formatRangeSetName(rangeSet, localizer)}
      detail={localizer.t(`clinical.rangeSetNote.${rangeSetId}`)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
