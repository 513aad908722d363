import { useContext, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Divider,
  IconTile,
  Row,
  TONES,
  useAnnouncement,
  type IconName,
  type Tone,
} from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { PageScrollerContext, type ViewHandle } from '../../layout/PageScrollView';
import { formatAnswerOption } from './formatAnswerOption';
import type { Grade, OptionMark } from './gradeAnswer';

/** Fits the longest word of a pattern's name at the default text size. With less room, the badge wraps. */
const MIN_OPTION_WIDTH = 152;

const APPEARANCES: Record<Grade['verdict'] | OptionMark, { tone: Tone; icon: IconName }> = {
  correct: { tone: 'positive', icon: 'checkmark-circle' },
  partlyCorrect: { tone: 'warning', icon: 'contrast' },
  incorrect: { tone: 'critical', icon: 'close-circle' },
  identified: { tone: 'positive', icon: 'checkmark' },
  missed: { tone: 'warning', icon: 'alert' },
  notFound: { tone: 'critical', icon: 'close' },
  masked: { tone: 'neutral', icon: 'layers-outline' },
  notAssessable: { tone: 'neutral', icon: 'help' },
};

export function GradeCard({ grade: { verdict, marks }, explanation }: { grade: Grade; explanation: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { fontScale } = useWindowDimensions();
  const scroller = useContext(PageScrollerContext);
  const viewRef = useRef<ViewHandle>(null);
  const verdictText = t(`practice.verdict.${verdict}`);
  useAnnouncement(verdictText);
  // This card replaces the question, whose top may have scrolled out of view.
  useEffect(() => scroller?.revealTop(viewRef.current), [scroller]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Card>
        <Row gap="md">
          <IconTile {...APPEARANCES[verdict]} size={40} />
          <AppText role="heading" variant="heading" color={TONES[APPEARANCES[verdict].tone].foreground}>
            {verdictText}
          </AppText>
        </Row>
        {marks.map(({ option, mark }) => (
          <Row key={option} accessible wrap gap="xs" testID={`mark-${option}`}>
            <AppText variant="bodyStrong" style={{ flexGrow: 1, flexBasis: MIN_OPTION_WIDTH * fontScale }}>
              {formatAnswerOption(option, localizer)}
            </AppText>
            <Badge {...APPEARANCES[mark]} label={t(`practice.mark.${mark}`)} />
          </Row>
        ))}
        <Divider />
        <AppText>{explanation}</AppText>
      </Card>
    </View>
  );
}
