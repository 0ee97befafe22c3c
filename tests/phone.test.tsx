// What only a phone has: screen readers, the keyboard, the back button, permissions and other apps.
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import config from '../app.config';
import { addCentre, addMatch } from '../server/test/support/client';
import { admin, launchAs, newRegular, newUser } from './support/app';

// Each launch has its own stand-ins for `Linking` and `AccessibilityInfo`.
const native = () => jest.requireActual('react-native');
const isIos = process.env.EXPO_OS === 'ios';

async function openProfile() {
  const player = await newUser();
  const app = await launchAs(player);
  await app.tab('Settings');
  await app.tap('Edit profile');
  return { app, player };
}

test('the iOS build explains the motion library that expo-location links', () => {
  const [, options] = config.plugins.find(([name]) => name === 'expo-location');
  expect(options.motionUsagePermission).toMatch(/motion/);
});

test('a screen reader hears a field’s problem, and picks from separate choices', async () => {
  const { app, player } = await openProfile();
  const spoken = jest.spyOn(native().AccessibilityInfo, 'announceForAccessibility');
  await app.type('Name', ' ');
  await app.tap('Save');
  await app.waitFor(() =>
    expect(spoken).toHaveBeenCalledWith('Name: Enter your name. Check the marked fields.'),
  );

  await app.type('Name', 'Sam');
  const picker = await app.find('button', 'Level: Intermediate');
  if (isIos) fireEvent(picker, 'accessibilityTap');
  else fireEvent(picker, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  const choice = await app.find('radio', 'Advanced');
  for (let view = choice.parent; view; view = view.parent)
    if (typeof view.type === 'string') expect(view.props.accessible).not.toBe(true);
  await app.tap('Advanced', 'radio');
  await app.find('button', 'Level: Advanced');
  await app.tap('Save');
  await app.find('button', 'Edit profile');
  expect(await player.get('/me')).toMatchObject({ displayName: 'Sam', level: 'advanced' });
});

test('the dropdown’s menu takes back the status bar’s height', async () => {
  jest.replaceProperty(native().StatusBar, 'currentHeight', 24);
  const { BarePicker } = jest.requireActual('../src/components/primitives/Picker');
  const picker = createElement(BarePicker, { label: 'Level', options: [], value: '' });
  const screen = render(createElement(NavigationContainer, null, picker));
  const { containerStyle } = screen.UNSAFE_getByProps({ labelField: 'label' }).props;
  expect(native().StyleSheet.flatten(containerStyle).transform).toEqual([{ translateY: -24 }]);
  screen.unmount();
});

test('a dialog is no native Modal, hides the screen from readers, and is gone before its screen', async () => {
  const [{ centre, player }, host] = await Promise.all([newRegular(), newUser()]);
  await player.post(`/matches/${(await addMatch(host, await centre.slot())).id}/join`, {});
  const app = await launchAs(player);
  await app.tap(/^Joined$/);
  const onBack = jest.spyOn(native().BackHandler, 'addEventListener');
  await app.tap('More');
  await app.tap('Leave match');
  await app.find('button', 'Stay in');
  expect(app.screen.UNSAFE_queryByType(native().Modal)).toBeNull();
  expect(app.screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(onBack.mock.lastCall[1]()).toBe(true);

  await app.tap('More');
  await app.tap('Leave match');
  const { CommonActions } = jest.requireActual('@react-navigation/routers');
  const wasDialogUp = [];
  const { dialog } = jest.requireActual('../src/contexts/display/dialog').useShownDialog.getState();
  dialog.opener.addListener('beforeRemove', ({ data }) => {
    expect(data.action).toMatchObject(CommonActions.goBack());
    wasDialogUp.push(app.screen.queryByText('Leave this match?') !== null);
  });
  await app.tap('Yes, leave');
  await app.see('No matches yet');
  expect(wasDialogUp).toEqual([false]);
});

test('a toast rises above the keyboard', async () => {
  const app = await launchAs(await newUser());
  jest.requireActual('../src/contexts/display/toast').showToast('Link copied');
  let host = await app.see('Link copied');
  while (!host.props.onLayout) host = host.parent;
  fireEvent(host, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } },
  });
  native().DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 300 },
  });
  await app.waitFor(() => expect(native().StyleSheet.flatten(host.props.style).paddingBottom).toBe(300));
  native().DeviceEventEmitter.emit(isIos ? 'keyboardWillHide' : 'keyboardDidHide');
});

test('a refused location is asked for again while the phone allows, then sent to the settings', async () => {
  const app = await launchAs(await newUser());
  const location = jest.requireMock('expo-location');
  const permission = { status: 'denied', granted: false, canAskAgain: true };
  jest.spyOn(location, 'getForegroundPermissionsAsync').mockImplementation(async () => permission);
  jest.spyOn(location, 'requestForegroundPermissionsAsync').mockImplementation(async () => {
    permission.canAskAgain = false;
  });
  const openSettings = jest.spyOn(native().Linking, 'openSettings').mockResolvedValue();
  await app.tab('Centres');
  await app.tap('Continue with location');
  await app.see(/Allow location in your settings/);
  expect(openSettings).not.toHaveBeenCalled();
  await app.waitFor(() => expect(app.isDisabled('Open settings for location')).toBe(false));
  await app.tap('Open settings for location');
  expect(openSettings).toHaveBeenCalled();
});

test('a booking and a match offer Call and Directions', async () => {
  const centre = await addCentre(admin, { phone: '+33 (0)1 99 00 12 34', info: 'No studs.' });
  const player = await newUser();
  await addMatch(player, await centre.slot());
  const app = await launchAs(player);
  const openURL = jest.spyOn(native().Linking, 'openURL').mockResolvedValue();
  await app.tap(/^Your match$/);
  await app.tap('Getting there');
  await app.see('No studs.');
  await app.tap('Call');
  await app.tap('Close');
  await app.tap('More');
  await app.tap(/^Your booking$/);
  await app.see(/^Confirmed/);
  await app.tap('Directions');
  expect(openURL.mock.calls).toEqual([
    ['tel:+33199001234'],
    [expect.stringMatching(isIos ? /maps\.apple\.com.*=48\.85,2\.35$/ : /google\.com\/maps.*=48\.85,2\.35$/)],
  ]);
});
