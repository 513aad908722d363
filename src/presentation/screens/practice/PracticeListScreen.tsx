import { PRACTICE_CASES } from '../../../config/practiceCases';
import { AppText, Card, GroupedList, GroupedListItem, type IconName } from '../../../design-system';
import type { ClinicalContext } from '../../../domain/entities/evaluation';
import { joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import type { ScreenProps } from '../../navigation/routes';

const CONTEXT_ICONS: Record<ClinicalContext, IconName> = {
  trauma: 'bandage-outline',
  cardiac: 'heart-outline',
  obstetric: 'woman-outline',
  perioperative: 'cut-outline',
  pediatric: 'happy-outline',
  other: 'bed-outline',
};

export function PracticeListScreen({ navigation }: ScreenProps<'PracticeList'>) {
  const { t } = useLocalizer();
  const caseCount = PRACTICE_CASES.length;
  return (
    <StackPage title={t('practice.title')} subtitle={t('practice.summary', { caseCount })}>
      <Card>
        <AppText>{t('practice.intro')}</AppText>
      </Card>
      <GroupedList>
        {PRACTICE_CASES.map(({ id, input: { context } }, index) => (
          <GroupedListItem
            key={id}
            icon={CONTEXT_ICONS[context]}
            title={t(`practice.case.${id}.title`)}
            detail={joinDetails([
              t('practice.position', { number: index + 1, caseCount }),
              context !== 'other' && t(`clinical.context.${context}`),
            ])}
            onPress={() => navigation.navigate('PracticeCase', { caseId: id })}
          />
        ))}
      </GroupedList>
    </StackPage>
  );
}
