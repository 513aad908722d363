import { View } from 'react-native';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { GroupedList, GroupedListItem, TitledGroup } from '../../../design-system';
import { RANGE_SET_IDS, type RangeSetId } from '../../../domain/entities/rangeSet';
import { PEDIATRIC_RANGE_SET_WEIGHT_KG } from '../../../domain/interpretation/ruleConstants';
import { countChangedLimits } from '../../../domain/protocol/countChangedLimits';
import { RangeSetOption } from '../../components/RangeSetOption';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, selectRangeSet } from '../../store/settingsSlice';
import { updatePreferences } from '../../store/settingsThunks';

function EditorLink({ rangeSetId }: { rangeSetId: RangeSetId }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const rangeSet = useAppSelector((state) => selectRangeSet(state, rangeSetId));
  const count = countChangedLimits(rangeSet, DEFAULT_RANGE_SETS[rangeSetId]);
  return (
    <GroupedListItem
      icon="create-outline"
      title={t(`clinical.rangeSetPhrase.${rangeSetId}`)}
      valueText={count > 0 ? t('settings.ranges.editedCount', { count }) : t('settings.ranges.unedited')}
      onPress={() => navigation.navigate('RangeSetEditor', { rangeSetId })}
    />
  );
}

export function RangeSetsScreen() {
  const { t, formatQuantity } = useLocalizer();
  const dispatch = useAppDispatch();
  const { activeRangeSetId } = useAppSelector(selectPreferences);
  const weight = formatQuantity(PEDIATRIC_RANGE_SET_WEIGHT_KG, 'kg');
  return (
    <StackPage title={t('settings.ranges.title')} width="wide">
      <SettingsFaultNotices />
      <TwoColumns
        first={
          <TitledGroup
            title={t('settings.ranges.active')}
            caption={t('settings.ranges.activeCaption', { weight })}
          >
            <View role="radiogroup" aria-label={t('settings.ranges.active')}>
              <GroupedList>
                {RANGE_SET_IDS.map((id) => (
                  <RangeSetOption
                    key={id}
                    rangeSetId={id}
                    isSelected={id === activeRangeSetId}
                    onPress={() => dispatch(updatePreferences({ activeRangeSetId: id }))}
                  />
                ))}
              </GroupedList>
            </View>
          </TitledGroup>
        }
        second={
          <TitledGroup title={t('settings.ranges.edit')} caption={t('settings.ranges.editCaption')}>
            <GroupedList>
              {RANGE_SET_IDS.map((id) => (
                <EditorLink key={id} rangeSetId={id} />
              ))}
            </GroupedList>
          </TitledGroup>
        }
      />
    </StackPage>
  );
}
