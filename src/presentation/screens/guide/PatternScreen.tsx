import { useState } from 'react';
import { AppText, Column, GroupedList, GroupedListItem, Icon, OptionBar, Row } from '../../../design-system';
import { FINDING_CODES, type FindingCode } from '../../../domain/entities/finding';
import { RANGE_SET_IDS, type RangeSet, type RangeSetId } from '../../../domain/entities/rangeSet';
import { PROTAMINE_CT_RATIO } from '../../../domain/interpretation/ruleConstants';
import { formatRangeSetPhrase } from '../../format/caseText';
import { describePatternRule } from '../../format/ruleText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences, selectRangeSet } from '../../store/settingsSlice';
import { ArticleCard } from './ArticleCard';
import { PatternAdviceCard } from './PatternAdviceCard';
import { PatternExampleCard } from './PatternExampleCard';
import { PATTERN_PITFALLS } from './patternPitfalls';

interface RuleCardProps {
  code: FindingCode;
  rangeSet: RangeSet;
  onSelectRangeSet: (id: RangeSetId) => void;
}

function RuleCard({ code, rangeSet, onSelectRangeSet }: RuleCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { condition, marked } = describePatternRule(code, rangeSet, localizer);
  return (
    <ArticleCard title={t('guide.pattern.rule')}>
      <OptionBar
        label={t('guide.pattern.rangeSet')}
        options={RANGE_SET_IDS.map((id) => ({ value: id, label: t(`clinical.rangeSet.${id}`) }))}
        selectedValue={rangeSet.id}
        onSelect={onSelectRangeSet}
      />
      <Column accessible gap="xxs">
        <AppText variant="overline" color="warning">
          {t('algorithm.sheet.condition')}
        </AppText>
        <AppText>{condition}</AppText>
      </Column>
      <Column accessible gap="xxs">
        <AppText variant="overline" color="critical">
          {t('algorithm.sheet.marked')}
        </AppText>
        <AppText>{marked}</AppText>
      </Column>
      {rangeSet.id === 'pediatric' && (
        <AppText variant="detail" color="secondary">
          {t('clinical.rangeSetNote.pediatric')}
        </AppText>
      )}
    </ArticleCard>
  );
}

function PitfallsCard({ code }: { code: FindingCode }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <ArticleCard title={t('guide.pattern.pitfalls')}>
      {PATTERN_PITFALLS[code].map(([situation, caution]) => (
        <Row key={situation} accessible align="flex-start">
          <Icon name="alert-circle-outline" color="warning" />
          <Column fill gap="xxs">
            <AppText variant="bodyStrong">
              {t(situation, { ratio: formatNumber(PROTAMINE_CT_RATIO) })}
            </AppText>
            <AppText color="secondary">{t(caution)}</AppText>
          </Column>
        </Row>
      ))}
    </ArticleCard>
  );
}

export function PatternScreen({ route, navigation }: ScreenProps<'GuidePattern'>) {
  const { code } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { activeRangeSetId } = useAppSelector(selectPreferences);
  // The choice on this page is for reading only: it leaves the active set in Settings unchanged.
  const [rangeSetId, setRangeSetId] = useState(route.params.rangeSetId ?? activeRangeSetId);
  const rangeSet = useAppSelector((state) => selectRangeSet(state, rangeSetId));
  const nextCode = FINDING_CODES[FINDING_CODES.indexOf(code) + 1];

  return (
    <StackPage
      title={t(`clinical.finding.${code}`)}
      subtitle={formatRangeSetPhrase(rangeSet, localizer)}
      width="wide"
    >
      <TwoColumns
        first={
          <>
            <PatternExampleCard code={code} rangeSet={rangeSet} />
            <RuleCard code={code} rangeSet={rangeSet} onSelectRangeSet={setRangeSetId} />
          </>
        }
        second={
          <>
            <PatternAdviceCard code={code} />
            <PitfallsCard code={code} />
            {nextCode && (
              <GroupedList>
                <GroupedListItem
                  icon="pulse"
                  title={t('guide.pattern.next')}
                  detail={t(`clinical.finding.${nextCode}`)}
                  onPress={() => navigation.replace('GuidePattern', { code: nextCode, rangeSetId })}
                />
              </GroupedList>
            )}
          </>
        }
      />
    </StackPage>
  );
}
