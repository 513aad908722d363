import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/appDriver';

test('accepting the disclaimer opens New', async () => {
  await launchApp({ acceptsDisclaimer: false });
  await pressButton('I understand');
  expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();
});
