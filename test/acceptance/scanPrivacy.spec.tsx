import { screen } from '@testing-library/react-native';
import { createFakeScanServices } from '../fakes/createFakeScanServices';
import { advanceTime, launchApp, pressButton } from '../support/appDriver';
import {
  getReviewField,
  launchIntoReview,
  pressApply,
  suspendNextCall,
  takePhoto,
} from '../support/scanDriver';

test('only the upright copy is recognized and kept for the review', async () => {
  const { photoFiles, textRecognizer } = await launchIntoReview();
  const uprightUri = 'file:///cache/ImageManipulator/2.jpg';
  expect(textRecognizer.read).toHaveBeenCalledWith(uprightUri);
  expect([...photoFiles.storedUris]).toEqual([uprightUri]);
});

test.each(['Apply 3 values', 'Retake', 'Back'])('%s deletes the photo', async (buttonName) => {
  const { photoFiles } = await launchIntoReview();
  await pressButton(buttonName);
  expect(photoFiles.storedUris.size).toBe(0);
});

test.each([
  ['photoFiles', 'saveUprightCopy'],
  ['textRecognizer', 'read'],
])('a failure of %s.%s deletes the photo', async (serviceName, methodName) => {
  const { services } = await launchApp();
  services[serviceName][methodName].mockRejectedValue(new Error('Simulated fault.'));
  await takePhoto();
  await screen.findByText(/No values found/);
  expect(services.photoFiles.storedUris.size).toBe(0);
});

test('Cancel deletes the photo without waiting for the recognizer', async () => {
  const { photoFiles, textRecognizer } = (await launchApp()).services;
  suspendNextCall(textRecognizer.read);
  await takePhoto();
  expect(await screen.findByRole('progressbar', { name: 'Reading the values…' })).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(photoFiles.storedUris.size).toBe(0);
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('a result that arrives after Cancel does not replace the next photo', async () => {
  const { textRecognizer } = (await launchApp()).services;
  const finishFirstRead = suspendNextCall(textRecognizer.read);
  await takePhoto();
  await pressButton('Cancel');
  textRecognizer.read.mockResolvedValue({ text: 'EXTEM CT 131', boxes: [] });
  await pressButton('Take photo');
  await screen.findByText('1 value found');

  await finishFirstRead();
  expect(screen.getByText('1 value found')).toBeOnTheScreen();
  expect(getReviewField('EXTEM.ct')).toHaveDisplayValue('131');
});

test('an upright copy that is written after Cancel is deleted unread', async () => {
  const { photoFiles, textRecognizer } = (await launchApp()).services;
  const finishCopy = suspendNextCall(photoFiles.saveUprightCopy);
  await takePhoto();
  await pressButton('Cancel');
  await finishCopy();
  expect(photoFiles.storedUris.size).toBe(0);
  expect(textRecognizer.read).not.toHaveBeenCalled();
});

test('a photo that is written after leaving Scan is deleted', async () => {
  const { camera, photoFiles } = (await launchApp()).services;
  const finishCapture = suspendNextCall(camera.takePhoto);
  await takePhoto();
  await pressButton('Back');
  await finishCapture();
  expect(photoFiles.deletePhoto.mock.calls).toEqual([['file:///cache/Camera/1.jpg']]);
});

test('a failed deletion does not stop the values from being applied', async () => {
  const { photoFiles } = await launchIntoReview();
  photoFiles.deletePhoto.mockRejectedValue(new Error('Simulated fault.'));
  await pressApply();
  expect(screen.getByText(/Filled from a photo/)).toBeOnTheScreen();
});

test('launch deletes leftover photos without waiting for the deletion', async () => {
  const { photoFiles } = createFakeScanServices();
  suspendNextCall(photoFiles.deleteAllPhotos);
  await launchApp({ serviceOverrides: { photoFiles } });
  expect(photoFiles.deleteAllPhotos).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();
});

test('the stored draft holds the applied values and no other recognized text', async () => {
  const { services } = await launchApp();
  services.textRecognizer.read.mockResolvedValue({ text: 'Patient Doe\nEXTEM CT 60', boxes: [] });
  await takePhoto();
  await pressApply();
  await advanceTime(5000);

  const draft = await services.repositories.draft.load();
  expect(draft).toMatchObject({ source: 'scan', fieldTexts: { 'EXTEM.ct': '60' } });
  expect(JSON.stringify(draft)).not.toMatch(/Doe|file:/);
});
