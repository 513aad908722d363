import { PRACTICE_CASES } from '../../../config/practiceCases';
import { GroupedList, GroupedListItem, ReflowGrid, TitledGroup } from '../../../design-system';
import { FINDING_CODES } from '../../../domain/entities/finding';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';
import { useLayoutClass } from '../../layout/useLayoutClass';
import { useAppNavigation } from '../../navigation/routes';
import { PatternTile } from './PatternTile';

export function GuideIndexScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayoutClass();
  return (
    <TabPage title={t('guide.title')}>
      <GroupedList>
        <GroupedListItem
          icon="flask-outline"
          title={t('guide.tests.title')}
          detail={t('guide.tests.summary')}
          onPress={() => navigation.navigate('GuideTests')}
        />
        <GroupedListItem
          icon="calculator-outline"
          title={t('guide.fibrinogen.title')}
          detail={t('guide.fibrinogen.summary')}
          onPress={() => navigation.navigate('GuideFibrinogen')}
        />
        <GroupedListItem
          icon="library-outline"
          title={t('evidence.title')}
          detail={t('evidence.summary')}
          onPress={() => navigation.navigate('GuideEvidence')}
        />
        <GroupedListItem
          icon="school-outline"
          title={t('practice.title')}
          detail={t('practice.summary', { caseCount: PRACTICE_CASES.length })}
          onPress={() => navigation.navigate('PracticeList')}
        />
      </GroupedList>
      <TitledGroup title={t('guide.patterns')}>
        <ReflowGrid maxColumnCount={hasTwoColumns ? 3 : 2} minCellWidth={150} gap="md">
          {FINDING_CODES.map((code) => (
            <PatternTile
              key={code}
              code={code}
              onPress={() => navigation.navigate('GuidePattern', { code })}
            />
          ))}
        </ReflowGrid>
      </TitledGroup>
    </TabPage>
  );
}
