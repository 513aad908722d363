import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type CameraCapturedPicture } from 'expo-camera';
import { createRef } from 'react';
import { expoCamera } from '../expoCamera';

const PICTURE: CameraCapturedPicture = {
  uri: 'file:///cache/Camera/1.jpg',
  width: 3024,
  height: 4032,
  format: 'jpg',
};

async function renderPreview() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  await render(<expoCamera.Preview {...props} isTorchOn />);
  return props;
}

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('the permission calls resolve to granted = %s', async (granted) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });
  expect([await expoCamera.hasPermission(), await expoCamera.requestPermission()]).toEqual([
    granted,
    granted,
  ]);
});

test('the native view gets the back camera, the torch and the physical orientation', async () => {
  await renderPreview();
  expect(screen.root.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    responsiveOrientationWhenOrientationLocked: true,
  });
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('the native %s event calls %s', async (eventName, propName) => {
  const props = await renderPreview();
  await fireEvent(screen.root, eventName, { nativeEvent: { message: '' } });
  expect(props[propName]).toHaveBeenCalledTimes(1);
});

test("takePhoto resolves to the picture's URI", async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(PICTURE);
  const { ref } = await renderPreview();
  expect(await ref.current.takePhoto()).toBe(PICTURE.uri);
});

test('takePhoto rejects once the preview is unmounted', async () => {
  const { takePhoto } = (await renderPreview()).ref.current;
  await screen.unmount();
  await expect(takePhoto()).rejects.toThrow('requires a mounted CameraView');
});
