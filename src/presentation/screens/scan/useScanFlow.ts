import { useEffect, useRef, useState } from 'react';
import { parseRecognizedText } from '../../../domain/scan/parseRecognizedText';
import type { ScanRefusal, ScanResult } from '../../../domain/scan/scanTypes';
import type { Photo } from '../../../ports/PhotoFiles';
import { useServices } from '../../useServices';
import { TemporaryFileScope } from './TemporaryFileScope';

export type ScanFailure = ScanRefusal | 'noValues';

type ScanStep =
  | { name: 'capture' | 'takingPhoto' | 'pickingPhoto' }
  | { name: 'reading'; photo: Photo | null }
  | { name: 'review'; photo: Photo; result: ScanResult }
  | { name: 'failed'; failure: ScanFailure };

type PhotoSource = () => Promise<string | null>;

/** Takes a photo from capture to review. Restarting, failing and unmounting each delete its files. */
export function useScanFlow() {
  const { photoFiles, photoGallery, textRecognizer } = useServices();
  const [step, setStep] = useState<ScanStep>({ name: 'capture' });
  const scopeRef = useRef<TemporaryFileScope | null>(null);
  useEffect(() => () => scopeRef.current?.close(), []);

  /** Resolves to the step that ends the attempt, or to `null` when `scope` closed before recognition. */
  async function readPhoto(getSourceUri: PhotoSource, scope: TemporaryFileScope): Promise<ScanStep | null> {
    const sourceUri = await getSourceUri();
    if (sourceUri === null) return { name: 'capture' };
    scope.add(sourceUri);
    if (scope.isClosed) return null;
    setStep({ name: 'reading', photo: null });

    const photo = await photoFiles.saveUprightCopy(sourceUri);
    scope.add(photo.uri);
    scope.delete(sourceUri);
    if (scope.isClosed) return null;
    setStep({ name: 'reading', photo });

    const result = parseRecognizedText(await textRecognizer.read(photo.uri));
    if (result.rows.length === 0) return { name: 'failed', failure: result.refusal ?? 'noValues' };
    return { name: 'review', photo, result };
  }

  async function startAttempt(firstStep: ScanStep, getSourceUri: PhotoSource): Promise<void> {
    // A second press can arrive before the render that disables the button.
    if (scopeRef.current?.isClosed === false) return;
    const scope = new TemporaryFileScope(photoFiles);
    scopeRef.current = scope;
    setStep(firstStep);

    // The error is not logged, because its message may quote the photo.
    const lastStep = await readPhoto(getSourceUri, scope).catch((): ScanStep => ({
      name: 'failed',
      failure: 'noValues',
    }));
    if (lastStep === null || scope.isClosed) return;
    if (lastStep.name !== 'review') scope.close();
    setStep(lastStep);
  }

  return {
    step,
    scanFromCamera: (takePhoto: PhotoSource) => void startAttempt({ name: 'takingPhoto' }, takePhoto),
    scanFromGallery: () => void startAttempt({ name: 'pickingPhoto' }, () => photoGallery.pickPhoto()),
    restart() {
      scopeRef.current?.close();
      setStep({ name: 'capture' });
    },
  };
}
