import { AppText, Card } from '../../../design-system';
import { buildTrendSeries } from '../../../domain/comparison/buildTrendSeries';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { getFieldLimits } from '../../../domain/entities/rangeSet';
import { useLocalizer } from '../../i18n/useLocalizer';
import { SeriesChart } from './SeriesChart';

/** More time labels than this overlap on a small phone. */
const MAX_TEST_COUNT = 7;

interface Props {
  earlierTests: Interpretation[];
  currentTest: Interpretation;
}

/** The latest tests of a case. Renders nothing below three tests. */
export function TrendCard({ earlierTests, currentTest }: Props) {
  const { t, formatTime } = useLocalizer();
  const tests = [...earlierTests, currentTest].slice(-MAX_TEST_COUNT);
  const allSeries = buildTrendSeries(tests);
  if (allSeries.length === 0) return null;

  const timeLabels = tests.map(({ createdAt }) => formatTime(createdAt));
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {t('results.comparison.trendTitle')}
      </AppText>
      {allSeries.map((series) => (
        <SeriesChart
          key={series.fieldKey}
          series={series}
          limits={getFieldLimits(currentTest.rangeSet, series.fieldKey)}
          timeLabels={timeLabels}
        />
      ))}
    </Card>
  );
}
