import { useEffect, useImperativeHandle, useSyncExternalStore } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../../src/ports/Camera';
import type { PhotoFiles } from '../../src/ports/PhotoFiles';
import type { PhotoGallery } from '../../src/ports/PhotoGallery';
import { drawSamplePhoto } from './drawSamplePhoto';
import { getSamplePanels, PHOTO_SIZE } from './samplePanels';
import { getScanState, subscribeToScanState } from './scanScenario';

function getSamplePhotoUri(): string {
  return drawSamplePhoto(getSamplePanels(getScanState().scenario));
}

function DrawnPreview({ ref, isTorchOn, onReady }: CameraPreviewProps) {
  const uri = useSyncExternalStore(subscribeToScanState, getSamplePhotoUri);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  useEffect(() => onReady(), [onReady]);
  return (
    <Image source={{ uri }} style={[StyleSheet.absoluteFill, isTorchOn && { filter: 'brightness(1.3)' }]} />
  );
}

export const browserCamera: Camera = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  openPermissionSettings: async () => window.alert('On a phone, this opens the system settings of the app.'),
  Preview: DrawnPreview,
};

export const browserPhotoGallery: PhotoGallery = { pickPhoto: async () => getSamplePhotoUri() };

/** A data URI is no file, so there is nothing to copy or delete. */
export const browserPhotoFiles: PhotoFiles = {
  saveUprightCopy: async (uri) => ({ uri, ...PHOTO_SIZE }),
  deletePhoto: async () => {},
  deleteAllPhotos: async () => {},
};
