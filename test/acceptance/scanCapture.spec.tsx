import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeScanServices } from '../fakes/createFakeScanServices';
import { getField, launchApp, pressButton } from '../support/appDriver';
import {
  changeAppState,
  getReviewField,
  launchIntoReview,
  pressApply,
  suspendNextCall,
  takePhoto,
} from '../support/scanDriver';

const NO_VALUES_MESSAGE = 'No values found; try better light or enter manually';

async function launchWithoutPermission({ isGrantedOnRequest = false } = {}) {
  const { services } = await launchApp();
  services.camera.hasPermission.mockResolvedValue(false);
  services.camera.requestPermission.mockResolvedValue(isGrantedOnRequest);
  return services;
}

test('acceptance check 10: a photographed result is listed for review, and applying fills New', async () => {
  await launchIntoReview();
  expect(getReviewField('EXTEM.ct')).toHaveDisplayValue('60');
  expect(getReviewField('EXTEM.cft')).toHaveDisplayValue('100');
  expect(getReviewField('EXTEM.mcf')).toHaveDisplayValue('60');

  await pressButton('Apply 3 values');

  expect(getField('EXTEM.ct')).toHaveDisplayValue('60');
  expect(getField('EXTEM.cft')).toHaveDisplayValue('100');
  expect(getField('EXTEM.mcf')).toHaveDisplayValue('60');
  expect(screen.getByText(/Filled from a photo/)).toBeOnTheScreen();
});

test('acceptance check 10: with permission denied, Open settings and the gallery are offered', async () => {
  const { camera } = await launchWithoutPermission();
  await pressButton('Scan photo');

  await pressButton('Open settings');
  expect(camera.openPermissionSettings).toHaveBeenCalledTimes(1);

  await pressButton('Choose from gallery');
  expect(await screen.findByTestId('scan-field-EXTEM.ct')).toHaveDisplayValue('60');
});

test('a clean result reaches Results in 4 touches', async () => {
  await launchApp();
  await pressButton('Scan photo');
  await pressButton('Take photo');
  await pressApply();
  await fireEvent.press(screen.getByTestId('interpret-button'));
  expect(await screen.findByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

describe('permission', () => {
  test('the explanation shows during the system prompt, and the camera after a grant', async () => {
    const { camera } = await launchWithoutPermission({ isGrantedOnRequest: true });
    const answerPrompt = suspendNextCall(camera.requestPermission);
    await pressButton('Scan photo');
    expect(await screen.findByRole('heading', { name: 'Allow the camera' })).toBeOnTheScreen();

    await answerPrompt();
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('the camera opens on a return from the settings with permission granted', async () => {
    const { camera } = await launchWithoutPermission();
    await pressButton('Scan photo');
    await pressButton('Open settings');

    camera.hasPermission.mockResolvedValue(true);
    await changeAppState('active');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('a return without permission does not prompt again', async () => {
    const { camera } = await launchWithoutPermission();
    await pressButton('Scan photo');
    await pressButton('Open settings');
    await changeAppState('active');
    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  test('the torch switch reaches the preview', async () => {
    await launchApp();
    await pressButton('Scan photo');
    await fireEvent.press(screen.getByRole('switch', { name: 'Torch', checked: false }));
    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  test('the shutter plays a haptic', async () => {
    const { haptics } = await launchIntoReview();
    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('the shutter is disabled until the camera is ready', async () => {
    const camera = { ...createFakeScanServices().camera, Preview: () => null };
    await launchApp({ serviceOverrides: { camera } });
    await pressButton('Scan photo');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('a second press during a capture takes no second photo', async () => {
    const { camera } = (await launchApp()).services;
    suspendNextCall(camera.takePhoto);
    await takePhoto();
    await pressButton('Take photo');
    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('the camera is released in the background and ready again on return', async () => {
    await launchApp();
    await pressButton('Scan photo');
    await changeAppState('background');
    expect(screen.queryByTestId('camera-preview')).toBeNull();

    await changeAppState('active');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('the camera is released while the gallery is open, and returns when it is dismissed', async () => {
    const { photoGallery } = (await launchApp()).services;
    photoGallery.pickPhoto.mockResolvedValue(null);
    const dismissGallery = suspendNextCall(photoGallery.pickPhoto);
    await pressButton('Scan photo');
    await pressButton('Choose from gallery');
    expect(screen.queryByTestId('camera-preview')).toBeNull();

    await dismissGallery();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a camera that fails to start can be retried', async () => {
    await launchApp();
    await pressButton('Scan photo');
    await fireEvent(screen.getByTestId('camera-preview'), 'error');
    expect(screen.getByRole('heading', { name: 'The camera did not start' })).toBeOnTheScreen();

    await pressButton('Try again');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('nothing to review', () => {
  test.each([
    ['camera', 'takePhoto'],
    ['photoFiles', 'saveUprightCopy'],
    ['textRecognizer', 'read'],
  ])('a failure of %s.%s reads as no values', async (serviceName, methodName) => {
    const { services } = await launchApp();
    services[serviceName][methodName].mockRejectedValue(new Error('Simulated fault.'));
    await takePhoto();
    expect(await screen.findByText(NO_VALUES_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ['an empty photo', '', NO_VALUES_MESSAGE],
    ['a TEG result', 'TEG CK R 5 CRT MA 55 CFF', 'This looks like a TEG result'],
    ['a ClotPro result', 'EX-test CT 50 FIB-test A5 3', 'This looks like a ClotPro result'],
    ['over 5,000 words', 'word '.repeat(5001), 'Too much text; photograph only the result'],
  ])('%s gets its own message', async (_description, text, expectedMessage) => {
    const { textRecognizer } = (await launchApp()).services;
    textRecognizer.read.mockResolvedValue({ text, boxes: [] });
    await takePhoto();
    expect(await screen.findByRole('heading', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('Enter manually returns to New', async () => {
    await launchWithoutPermission();
    await pressButton('Scan photo');
    await pressButton('Enter manually');
    expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();
  });
});
