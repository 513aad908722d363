import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../design-system';
import type { CameraHandle } from '../../../../ports/Camera';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { useServices } from '../../../useServices';
import { CameraControls } from './CameraControls';
import { FrameGuide } from './FrameGuide';
import { useIsInBackground } from './useIsInBackground';
import { ViewfinderPage } from './ViewfinderPage';

interface Props {
  /** False unmounts the preview, which releases the camera and turns the torch off. */
  isPreviewEnabled: boolean;
  isBusy: boolean;
  onShutter: (takePhoto: CameraHandle['takePhoto']) => void;
  onPickPhoto: () => void;
  onCameraError: () => void;
}

export function CameraPage({ isPreviewEnabled, isBusy, onShutter, onPickPhoto, onCameraError }: Props) {
  const { t } = useLocalizer();
  const { camera, haptics } = useServices();
  const isInBackground = useIsInBackground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const handleRef = useRef<CameraHandle>(null);

  // Unmounting during a capture would leave its promise pending on Android.
  const isPreviewMounted = isPreviewEnabled && (isBusy || !isInBackground);
  // A preview that is mounted again reports its readiness again.
  if (isReady && !isPreviewMounted) setIsReady(false);
  const markReady = useCallback(() => setIsReady(true), []);

  const takePhoto = () => {
    if (!handleRef.current) return;
    haptics.playLightImpact();
    onShutter(handleRef.current.takePhoto);
  };

  const controls = (
    <>
      <AppText variant="detail" color="secondary" style={styles.hint}>
        {t('scan.camera.hint')}
      </AppText>
      <CameraControls
        isReady={isReady}
        isBusy={isBusy}
        isTorchOn={isTorchOn}
        onTakePhoto={takePhoto}
        onPickPhoto={onPickPhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
  return (
    <ViewfinderPage controls={controls}>
      {isPreviewMounted && (
        <camera.Preview ref={handleRef} isTorchOn={isTorchOn} onReady={markReady} onError={onCameraError} />
      )}
      <FrameGuide />
    </ViewfinderPage>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
