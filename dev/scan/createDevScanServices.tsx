import { useEffect } from 'react';
import { expoCamera } from '../../src/adapters/scan/expoCamera';
import { expoPhotoFiles } from '../../src/adapters/scan/expoPhotoFiles';
import { expoPhotoGallery } from '../../src/adapters/scan/expoPhotoGallery';
import type { Camera, CameraPreviewProps } from '../../src/ports/Camera';
import { IS_BROWSER } from '../previewOptions';
import { browserCamera, browserPhotoFiles, browserPhotoGallery } from './browserScanStandIns';
import { cannedTextRecognizer } from './cannedTextRecognizer';
import { getScanState, updateScanState } from './scanScenario';

function FailingPreview({ onError }: CameraPreviewProps) {
  useEffect(() => onError(), [onError]);
  return null;
}

/** Adds the `denied`, `asking` and `unavailable` scenarios to `camera`. */
function addCameraFaults(camera: Camera): Camera {
  return {
    ...camera,
    async hasPermission() {
      updateScanState({ hasOpenedScanner: true });
      const { scenario } = getScanState();
      return scenario !== 'denied' && scenario !== 'asking' && camera.hasPermission();
    },
    async requestPermission() {
      const { scenario } = getScanState();
      if (scenario === 'asking') await new Promise(() => {});
      return scenario !== 'denied' && camera.requestPermission();
    },
    get Preview() {
      return getScanState().scenario === 'unavailable' ? FailingPreview : camera.Preview;
    },
  };
}

/** Expo Go has the camera, the gallery and the files, but no text recognition module. */
export function createDevScanServices() {
  return {
    camera: addCameraFaults(IS_BROWSER ? browserCamera : expoCamera),
    photoGallery: IS_BROWSER ? browserPhotoGallery : expoPhotoGallery,
    photoFiles: IS_BROWSER ? browserPhotoFiles : expoPhotoFiles,
    textRecognizer: cannedTextRecognizer,
  };
}
