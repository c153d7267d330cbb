import { screen } from '@testing-library/react-native';

import { setDisplay } from '@test/support/display';
import { GYM, HOME, PIER } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import { dropPin, openApp, openTab, planTrip, startTrip, tap } from '@test/support/screens';

const SCREENS = {
  'the Trip tab': async () => {},
  'the picker': () => tap('Search for a place'),
  'the planner': planTrip,
  'the countdown': startTrip,
  'the pin map': () => tap('Drop a pin').then(() => dropPin(PIER)),
  Places: () => openTab('Places'),
  'the editor': () => openTab('Places').then(() => tap(/Gym/)),
  Settings: () => openTab('Settings'),
  Language: () => openTab('Settings').then(() => tap('Language, System')),
};

test.each(Object.keys(SCREENS))('every control on %s has a role and a name', async (name) => {
  await openApp(newPhone({ notifications: 'denied' }, { places: [HOME, GYM] }));

  await SCREENS[name]();

  const controls = screen.root.findAll((node) => node.type === 'View' && !!node.props.onClick);
  expect(controls.length).toBeGreaterThan(2);
  for (const control of controls) {
    expect(control.props.role).toBeDefined();
    expect(control).toHaveAccessibleName();
  }
});

test('the planner’s durations are spoken in words', async () => {
  await openApp(newPhone({ driveSec: 660 }));

  await planTrip();

  expect(screen.getByText('11 min drive')).toHaveAccessibleName('11 minutes drive');
  expect(screen.getByText('10 min')).toHaveAccessibleName('10 minutes');
});

test('being late is announced', async () => {
  const phone = await openApp();

  await planTrip('Union Station', '07:05');

  expect(phone.announcements).toEqual(['You should already have left — leave now']);
});

test.each([
  [{}, ['08:20', 'Start countdown']],
  [{ height: 667 }, ['08:20', 'Start countdown']],
  [{ fontScale: 3.571 }, ['Start countdown']],
])('on a display with %j, the planner pins %j', async (display, pinned) => {
  const scrolls = (node) => !!node && (node.type === 'RCTScrollView' || scrolls(node.parent));
  setDisplay(display);
  await openApp();

  await planTrip();

  expect(['08:20', 'Start countdown'].filter((text) => !scrolls(screen.getByText(text)))).toEqual(
    pinned,
  );
});
