import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setDevice } from '../fakes/fakeDevice';
import { getField, launchApp } from '../support/appDriver';
import { visitEveryScreen } from '../support/visitEveryScreen';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch|link)$/;
// Icon fonts use the Private Use Area.
const ICON_GLYPH = /[\ue000-\uf8ff]/;

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function getName(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'] ?? getText(element);
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

function listControls() {
  return screen.getAllByRole(CONTROL_ROLES);
}

/** Launches the app and returns `<screen>: <name>` for each element that `findViolations` reports on any screen. */
async function auditEveryScreen(findViolations) {
  const violations = [];
  await launchApp();
  await visitEveryScreen((screenName) => {
    violations.push(...findViolations().map((element) => `${screenName}: ${getName(element)}`));
  });
  return violations;
}

test('everything that takes a press has a role', async () => {
  const findPressablesWithoutRole = () =>
    screen.root.queryAll(
      ({ props }) => props.onClick && props.accessible && !CONTROL_ROLES.test(props.role ?? ''),
    );
  expect(await auditEveryScreen(findPressablesWithoutRole)).toEqual([]);
});

test('every control and input has a name without an icon glyph', async () => {
  const findUnnamedControls = () =>
    [...listControls(), ...screen.root.queryAll(({ type }) => type === 'TextInput')].filter(
      (control) => getName(control).trim() === '' || ICON_GLYPH.test(getName(control)),
    );
  expect(await auditEveryScreen(findUnnamedControls)).toEqual([]);
});

test('every option reports whether it is checked', async () => {
  const findStatelessOptions = () =>
    screen
      .queryAllByRole(/^(radio|checkbox|switch)$/)
      .filter(({ props }) => props.accessibilityState?.checked === undefined);
  expect(await auditEveryScreen(findStatelessOptions)).toEqual([]);
});

test('every control is at least 44 pt in both directions', async () => {
  const findSmallControls = () =>
    listControls().filter((control) => {
      const { minWidth = 0, minHeight = 0 } = getStyle(control);
      return Math.min(minWidth, minHeight) < MIN_TARGET_SIZE;
    });
  expect(await auditEveryScreen(findSmallControls)).toEqual([]);
});

describe('at 200 % text size', () => {
  beforeEach(() => setDevice({ fontScale: 2, width: 320 }));

  test('no text that scales is truncated or inside a fixed height', async () => {
    const findConfinedTexts = () =>
      screen
        .getAllByText(/\w/)
        .filter(({ props }) => props.allowFontScaling !== false)
        .filter(
          (text) =>
            text.props.numberOfLines ||
            [text, ...listAncestors(text)].some((element) => typeof getStyle(element).height === 'number'),
        );
    expect(await auditEveryScreen(findConfinedTexts)).toEqual([]);
  });

  test('value fields are too wide for three in a row, so they reflow', async () => {
    await launchApp();
    const cell = listAncestors(getField('EXTEM.ct')).find((element) => getStyle(element).flexBasis);
    expect(getStyle(cell).minWidth).toBeGreaterThan(320 / 3);
  });
});
