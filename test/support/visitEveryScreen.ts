import { screen } from '@testing-library/react-native';
import { interpretValues, openTab, pressButton } from './appDriver';
import { takePhoto } from './scanDriver';

/** Opens each screen of a freshly launched app once, and calls `inspect` with its name while it is on top. */
export async function visitEveryScreen(inspect = (_screenName) => {}) {
  async function visitPages(...buttonNames) {
    for (const name of buttonNames) {
      await pressButton(name);
      inspect(String(name));
      await pressButton('Back');
    }
  }
  async function visitTab(name) {
    await openTab(name);
    inspect(name);
  }

  inspect('New');
  await visitPages('Scan photo');
  await takePhoto();
  await screen.findByTestId('apply-button');
  inspect('Scan review');
  await pressButton('Back');

  await interpretValues({ weightKg: 70, 'EXTEM.ct': 96, 'EXTEM.a5': 24, 'FIBTEM.a5': 5 });
  await pressButton('Save');
  inspect('Results');
  await visitPages(/Show on algorithm/, 'Report');
  await pressButton('Report');
  await pressButton('Share');
  await pressButton('Back');
  await pressButton('Back');
  inspect('Patient question');

  await visitTab('History');
  await visitPages(/Unlabeled test/);
  await visitTab('Algorithm');
  await visitTab('Settings');
  await visitPages(/Dose constants/, /Privacy/, /Disclaimer/);
  await pressButton(/Reference ranges/);
  inspect('Range sets');
  await visitPages(/Adult ranges/);
  await pressButton('Back');

  await visitTab('Guide');
  await visitPages(
    /Tests and channels/,
    /Fibrinogen calculation/,
    /Evidence and guidelines/,
    /Heparin effect/,
  );
  await pressButton(/Practice cases/);
  inspect('Practice cases');
  await visitPages(/Hip revision/);
  await pressButton('Back');
}
