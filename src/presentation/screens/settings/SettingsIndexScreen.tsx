import {
  AppText,
  Column,
  GroupedList,
  GroupedListItem,
  SPACE,
  TitledGroup,
  Wordmark,
} from '../../../design-system';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { formatRangeSetName, joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectActiveRangeSet, selectDoseConstants } from '../../store/settingsSlice';
import { useServices } from '../../useServices';
import { AppearanceGroup } from './AppearanceGroup';

function ProtocolGroup() {
  const localizer = useLocalizer();
  const { t, formatNumber, formatQuantity } = localizer;
  const navigation = useAppNavigation();
  const activeRangeSet = useAppSelector(selectActiveRangeSet);
  const { fibrinogenDivisor, plateletMmPerUnit } = useAppSelector(selectDoseConstants);
  return (
    <TitledGroup title={t('settings.protocol')} caption={t('settings.protocolCaption')}>
      <GroupedList>
        <GroupedListItem
          icon="options-outline"
          title={t('settings.ranges.title')}
          valueText={formatRangeSetName(activeRangeSet, localizer)}
          onPress={() => navigation.navigate('RangeSets')}
        />
        <GroupedListItem
          icon="calculator-outline"
          title={t('settings.constants.title')}
          valueText={joinDetails([formatNumber(fibrinogenDivisor), formatQuantity(plateletMmPerUnit, 'mm')])}
          onPress={() => navigation.navigate('DoseConstants')}
        />
      </GroupedList>
    </TitledGroup>
  );
}

function AboutGroup() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <TitledGroup title={t('settings.about')}>
      <GroupedList>
        <GroupedListItem
          icon="information-circle-outline"
          title={t('settings.disclaimer')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <GroupedListItem
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          valueText={t('settings.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </GroupedList>
    </TitledGroup>
  );
}

export function SettingsIndexScreen() {
  const { t } = useLocalizer();
  const { appVersion } = useServices();
  return (
    <TabPage title={t('settings.title')} width="wide">
      <SettingsFaultNotices />
      <TwoColumns
        first={<AppearanceGroup />}
        second={
          <>
            <ProtocolGroup />
            <AboutGroup />
          </>
        }
      />
      <Column gap="xxs" align="center" style={{ paddingTop: SPACE.sm }}>
        <Wordmark />
        <AppText variant="caption" color="secondary">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </Column>
    </TabPage>
  );
}
