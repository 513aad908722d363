import { useCallback, useState, type ComponentProps } from 'react';
import { Button } from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { useServices } from '../../../useServices';
import { ScanStatusPage } from '../ScanStatusPage';
import { CameraPage } from './CameraPage';
import type { CameraAccess } from './useCameraAccess';

interface Props extends Pick<ComponentProps<typeof CameraPage>, 'isBusy' | 'onShutter' | 'onPickPhoto'> {
  access: CameraAccess;
  isGalleryOpen: boolean;
}

/** The camera, or the reason why it cannot be used. */
export function CaptureStep({ access, isGalleryOpen, ...cameraProps }: Props) {
  const { t } = useLocalizer();
  const { camera } = useServices();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const markCameraFailed = useCallback(() => setHasCameraFailed(true), []);

  if (access === 'asking' || access === 'denied') {
    const isDenied = access === 'denied';
    return (
      <ScanStatusPage
        icon="camera-outline"
        tone={isDenied ? 'warning' : 'accent'}
        title={t(`scan.${access}.title`)}
        message={t(`scan.${access}.message`)}
        primaryAction={
          isDenied && (
            <Button
              icon="settings-outline"
              label={t('scan.denied.openSettings')}
              onPress={() => void camera.openPermissionSettings()}
            />
          )
        }
        onPickPhoto={cameraProps.onPickPhoto}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <ScanStatusPage
        icon="videocam-off-outline"
        tone="warning"
        title={t('scan.unavailable.title')}
        message={t('scan.unavailable.message')}
        primaryAction={
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasCameraFailed(false)} />
        }
        onPickPhoto={cameraProps.onPickPhoto}
      />
    );
  }
  return (
    <CameraPage
      {...cameraProps}
      isPreviewEnabled={access === 'granted' && !isGalleryOpen}
      onCameraError={markCameraFailed}
    />
  );
}
