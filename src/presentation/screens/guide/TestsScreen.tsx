import { StyleSheet, useWindowDimensions } from 'react-native';
import { ANNOTATED_EXAMPLE, IN_RANGE_CHANNELS } from '../../../config/guideExamples';
import { AppText, Column, DividedColumn, Notice, Row, SPACE } from '../../../design-system';
import { PARAM_UNITS, PARAMS, type ChannelResult, type Param } from '../../../domain/entities/channel';
import type { ChannelLimits, Limits } from '../../../domain/entities/rangeSet';
import { ChannelTitle } from '../../components/ChannelTitle';
import { CurveLegend } from '../../components/curve/CurveLegend';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import { formatRangeSetPhrase, joinDetails } from '../../format/caseText';
import { formatLimits, formatParamName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppSelector } from '../../store/hooks';
import { selectActiveRangeSet } from '../../store/settingsSlice';
import { AnnotatedCurve } from './AnnotatedCurve';
import { ArticleCard } from './ArticleCard';

function ParamDefinition({ param, limits }: { param: Param; limits: Limits }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const range = formatLimits(limits, localizer);
  return (
    <Column accessible gap="xxs" style={styles.row}>
      <AppText variant="bodyStrong">
        {joinDetails([formatParamName(param), t(`guide.tests.param.${param}.name`)])}
      </AppText>
      <AppText variant="detail" color="secondary">
        {t(`guide.tests.param.${param}.meaning`)}
      </AppText>
      {range !== '' && (
        <AppText variant="detailStrong" color="positive">
          {`${ANNOTATED_EXAMPLE.channel} ${range} ${PARAM_UNITS[param]}`}
        </AppText>
      )}
    </Column>
  );
}

function ChannelDefinition({ result, limits }: { result: ChannelResult; limits: ChannelLimits }) {
  const { t } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const { channel } = result;
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row wrap={fontScale > 1} justify="space-between">
        <ChannelTitle channel={channel} detail={t(`clinical.channel.${channel}`)} />
        <CurveThumbnail result={result} limits={limits} width={88} height={48} />
      </Row>
      <AppText>{t(`guide.tests.channel.${channel}`)}</AppText>
    </Column>
  );
}

export function TestsScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const rangeSet = useAppSelector(selectActiveRangeSet);
  const exampleLimits = rangeSet.limits[ANNOTATED_EXAMPLE.channel];
  return (
    <StackPage
      title={t('guide.tests.title')}
      subtitle={formatRangeSetPhrase(rangeSet, localizer)}
      width="wide"
    >
      <TwoColumns
        first={
          <ArticleCard title={t('guide.tests.anatomy')}>
            <AnnotatedCurve limits={exampleLimits} />
            <CurveLegend />
            <AppText>{t('guide.tests.anatomyIntro')}</AppText>
            <DividedColumn>
              {PARAMS.map((param) => (
                <ParamDefinition key={param} param={param} limits={exampleLimits[param]} />
              ))}
            </DividedColumn>
            <Notice
              tone="neutral"
              message={`${t('guide.tests.provisional')} ${t('clinical.earlyLysisCaveat')}`}
            />
          </ArticleCard>
        }
        second={
          <>
            <ArticleCard title={t('guide.tests.channels')}>
              <DividedColumn>
                {IN_RANGE_CHANNELS.map((result) => (
                  <ChannelDefinition
                    key={result.channel}
                    result={result}
                    limits={rangeSet.limits[result.channel]}
                  />
                ))}
              </DividedColumn>
            </ArticleCard>
            <ArticleCard title={t('clinical.blindSpotsTitle')}>
              <AppText>{t('clinical.blindSpots')}</AppText>
              <Notice tone="accent" message={t('clinical.treatOnlyIfBleeding')} />
            </ArticleCard>
          </>
        }
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm + SPACE.xxs } });
