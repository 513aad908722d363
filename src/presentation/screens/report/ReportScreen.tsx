import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ColorSchemeContext, Column, Notice, Row } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { ViewHandle } from '../../layout/PageScrollView';
import { StackPage } from '../../layout/StackPage';
import type { ScreenProps } from '../../navigation/routes';
import { useEarlierTests } from '../../store/useEarlierTests';
import { useServices } from '../../useServices';
import { buildTextSummary } from './buildTextSummary';
import { ReportDocument } from './ReportDocument';
import { ReportImageSource } from './ReportImageSource';

type ShareStatus = 'idle' | 'preparing' | 'shareFailed' | 'shareTextFailed';

/** `clotline-report-2027-01-10`, by the UTC date of the test. */
function buildFileName(createdAt: string): string {
  return `clotline-report-${createdAt.slice(0, 'YYYY-MM-DD'.length)}`;
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { interpretation } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { reportSharing } = useServices();
  const previousTest = useEarlierTests(interpretation.earlierTestIds).tests.at(-1);
  const imageSourceRef = useRef<ViewHandle>(null);
  const [status, setStatus] = useState<ShareStatus>('idle');
  const isPreparing = status === 'preparing';

  const shareImage = async (dialogTitle: string) => {
    setStatus('preparing');
    try {
      await reportSharing.shareImage({
        viewRef: imageSourceRef,
        fileName: buildFileName(interpretation.createdAt),
        dialogTitle,
      });
      setStatus('idle');
    } catch {
      setStatus('shareFailed');
    }
  };
  const shareText = () => {
    setStatus('idle');
    reportSharing
      .shareText(buildTextSummary(interpretation, previousTest, localizer))
      .catch(() => setStatus('shareTextFailed'));
  };

  const footer = (
    <>
      {status !== 'idle' && (
        <Notice
          isAnnounced
          tone={isPreparing ? 'accent' : 'critical'}
          icon={isPreparing ? 'hourglass-outline' : undefined}
          message={t(`report.${status}`)}
        />
      )}
      <Column gap="xxs">
        <Row wrap align="stretch">
          <Button
            variant="tonal"
            size="compact"
            icon="download-outline"
            label={t('report.saveImage')}
            isDisabled={isPreparing}
            onPress={() => shareImage(t('report.saveImage'))}
            style={styles.button}
          />
          <Button
            size="compact"
            icon="share-outline"
            label={t('report.share')}
            isBusy={isPreparing}
            onPress={() => shareImage(t('report.share'))}
            style={styles.button}
          />
        </Row>
        <Button
          variant="plain"
          size="compact"
          icon="chatbox-outline"
          label={t('report.shareText')}
          isDisabled={isPreparing}
          onPress={shareText}
        />
      </Column>
    </>
  );

  return (
    <Column fill>
      <ReportImageSource ref={imageSourceRef} interpretation={interpretation} previousTest={previousTest} />
      <StackPage title={t('report.title')} subtitle={t('report.subtitle')} footer={footer}>
        <ColorSchemeContext value="light">
          <Card>
            <ReportDocument interpretation={interpretation} previousTest={previousTest} />
          </Card>
        </ColorSchemeContext>
      </StackPage>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 48 } });
