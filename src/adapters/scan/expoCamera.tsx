import { Camera as CameraModule, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '../../ports/Camera';

function ExpoCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ quality: 0.95, shutterSound: false });
      if (!picture) throw new Error('takePhoto() requires a mounted CameraView.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      // The interface is locked to portrait, but a wide screen is photographed with the phone on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  hasPermission: async () => (await CameraModule.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  Preview: ExpoCameraPreview,
};
