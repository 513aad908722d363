import { AppText, Button, Card, IconTile, Row, TitledGroup, type IconName } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { ScanStatusPage } from './ScanStatusPage';
import type { ScanFailure } from './useScanFlow';

const FAILURE_ICONS: Record<ScanFailure, IconName> = {
  noValues: 'scan-outline',
  tooManyWords: 'documents-outline',
  teg: 'flask-outline',
  clotpro: 'flask-outline',
};

const ANALYZER_NAMES = { teg: 'TEG', clotpro: 'ClotPro' };

const TIPS = [
  { name: 'frame', icon: 'expand-outline' },
  { name: 'glare', icon: 'sunny-outline' },
  { name: 'steady', icon: 'phone-portrait-outline' },
] as const;

function PhotoTips() {
  const { t } = useLocalizer();
  return (
    <TitledGroup title={t('scan.tips.title')}>
      <Card>
        {TIPS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} />
            <AppText>{t(`scan.tips.${name}`)}</AppText>
          </Row>
        ))}
      </Card>
    </TitledGroup>
  );
}

interface Props {
  failure: ScanFailure;
  /** Omitted without camera permission. */
  onRetake?: () => void;
  onPickPhoto: () => void;
}

export function FailurePage({ failure, onRetake, onPickPhoto }: Props) {
  const { t } = useLocalizer();
  const pageProps = {
    icon: FAILURE_ICONS[failure],
    tone: 'warning',
    primaryAction: onRetake && <Button icon="camera-outline" label={t('scan.retake')} onPress={onRetake} />,
    onPickPhoto,
  } as const;

  if (failure === 'teg' || failure === 'clotpro') {
    const name = ANALYZER_NAMES[failure];
    return (
      <ScanStatusPage
        {...pageProps}
        isManualEntryOffered={false}
        title={t('scan.otherAnalyzer.title', { name })}
        message={t('scan.otherAnalyzer.message', { name })}
      />
    );
  }
  return (
    <ScanStatusPage {...pageProps} title={t(`scan.${failure}`)}>
      <PhotoTips />
    </ScanStatusPage>
  );
}
