import { ScrollView, View } from 'react-native';
import {
  AppText,
  Column,
  createThemedStyles,
  GroupedList,
  Icon,
  RADIUS,
  SPACE,
  Touchable,
} from '../../../design-system';
import type { StepId } from '../../../domain/algorithm/algorithmStep';
import { joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { getPageColumnStyle } from '../../layout/PageFrame';
import { useBottomClearance } from '../../layout/useBottomClearance';
import { formatBranch, formatSpokenStep, type StepContent } from './describeSteps';
import { StatusLabel } from './StatusLabel';

/** The chart keeps whole phrases on one line. At a large text size, only an operator, a number and its unit fit. */
function allowLineBreaks(text: string): string {
  return text.replace(/(?<![\d<>≤≥])\u00a0(?!:)/g, ' ');
}

function StepSummary({ step }: { step: StepContent }) {
  const branchText = formatBranch(step, useLocalizer());
  const { title, details, branch, result } = step;
  return (
    <Column fill gap="xxs">
      <AppText variant="bodyStrong">{title}</AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="detail" color="secondary">
          {allowLineBreaks(detail)}
        </AppText>
      ))}
      {branchText && (
        <AppText
          variant="detailStrong"
          color={result && result.answer !== branch?.answer ? 'secondary' : 'accent'}
        >
          {branchText}
        </AppText>
      )}
      {result?.status && <StatusLabel status={result.status} variant="detailStrong" />}
      {result && result.notes.length > 0 && <AppText variant="detail">{joinDetails(result.notes)}</AppText>}
    </Column>
  );
}

interface Props {
  steps: StepContent[];
  onSelectStep: (id: StepId) => void;
}

/** The steps as text, which follows the system's text size as the drawing cannot. */
export function StepList({ steps, onSelectStep }: Props) {
  const localizer = useLocalizer();
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + SPACE.lg;
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={[getPageColumnStyle('readable'), { paddingBottom }]}
    >
      <View role="list" aria-label={localizer.t('algorithm.stepsLabel')}>
        <GroupedList>
          {steps.map((step, index) => (
            <View key={step.id} role="listitem">
              <Touchable
                aria-label={formatSpokenStep(step, steps, localizer)}
                onPress={() => onSelectStep(step.id)}
                style={styles.item}
              >
                <AppText variant="detailStrong" color="accent" style={styles.position}>
                  {index + 1}
                </AppText>
                <StepSummary step={step} />
                <Icon name="chevron-forward" size={18} color="secondary" />
              </Touchable>
            </View>
          ))}
        </GroupedList>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  position: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    minWidth: 26,
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.accentSurface,
  },
}));
