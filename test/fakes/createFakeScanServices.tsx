import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** `photoFiles.storedUris` holds every temporary file that has been written and not deleted. */
export function createFakeScanServices() {
  const storedUris = new Set();
  let fileCount = 0;
  const writeFile = (directoryName) => {
    const uri = `file:///cache/${directoryName}/${++fileCount}.jpg`;
    storedUris.add(uri);
    return uri;
  };
  const takePhoto = jest.fn(async () => writeFile('Camera'));

  function FakePreview({ ref, isTorchOn, onReady, onError }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return <View testID="camera-preview" {...{ isTorchOn, onError }} />;
  }

  return {
    camera: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      openPermissionSettings: jest.fn().mockResolvedValue(undefined),
      Preview: FakePreview,
      takePhoto,
    },
    photoGallery: { pickPhoto: jest.fn(async () => writeFile('ImagePicker')) },
    photoFiles: {
      storedUris,
      saveUprightCopy: jest.fn(async () => ({
        uri: writeFile('ImageManipulator'),
        width: 1600,
        height: 1200,
      })),
      deletePhoto: jest.fn(async (uri) => void storedUris.delete(uri)),
      deleteAllPhotos: jest.fn(async () => storedUris.clear()),
    },
    textRecognizer: {
      read: jest.fn().mockResolvedValue({ text: 'EXTEM CT 60 CFT 100 MCF 60', boxes: [] }),
    },
  };
}
