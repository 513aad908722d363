import { CaptureStep } from './capture/CaptureStep';
import { ReadingPage } from './capture/ReadingPage';
import { useCameraAccess } from './capture/useCameraAccess';
import { FailurePage } from './FailurePage';
import { ReviewPage } from './review/ReviewPage';
import { useScanFlow } from './useScanFlow';

export function ScanScreen() {
  const access = useCameraAccess();
  const { step, scanFromCamera, scanFromGallery, restart } = useScanFlow();

  switch (step.name) {
    case 'reading':
      return <ReadingPage photo={step.photo} onCancel={restart} />;
    case 'review':
      return <ReviewPage photo={step.photo} result={step.result} onRetake={restart} />;
    case 'failed':
      return (
        <FailurePage
          failure={step.failure}
          onRetake={access === 'granted' ? restart : undefined}
          onPickPhoto={scanFromGallery}
        />
      );
    default:
      return (
        <CaptureStep
          access={access}
          isBusy={step.name !== 'capture'}
          isGalleryOpen={step.name === 'pickingPhoto'}
          onShutter={scanFromCamera}
          onPickPhoto={scanFromGallery}
        />
      );
  }
}
