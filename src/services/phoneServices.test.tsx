import * as haptics from 'expo-haptics';
import * as linking from 'expo-linking';
import * as screenCapture from 'expo-screen-capture';
import { AccessibilityInfo, BackHandler, Dimensions, Platform } from 'react-native';

import { controlAppState } from '../../test/appState';
import { createPhoneServices } from './phoneServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture');

const isAndroid = Platform.OS === 'android';
const moveAppTo = controlAppState();
const services = createPhoneServices();

test('a new install knows its version, has nothing stored and is not Pro', async () => {
  expect(services.appVersion).toBe('1.2.3');
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.billing.getEntitlement()).toMatchObject({ isPro: false });
});

test('the clock may have jumped on each return to the app', () => {
  const listener = jest.fn();
  const stop = services.clock.onJump(listener);
  ['inactive', 'background', 'active'].forEach(moveAppTo);
  stop();
  moveAppTo('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test("follows the phone's text size", () => {
  const seen = [];
  const setTextSize = (fontScale) => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const stop = services.systemText.onChange(() => seen.push(services.systemText.scale()));
  setTextSize(3.571);
  stop();
  setTextSize(1);
  expect(seen).toEqual([3.571]);
});

test('a captured Back press goes no further', () => {
  const remove = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handler = jest.fn();
  const release = services.backButton.capture(handler);
  expect(addListener.mock.lastCall[1]()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
  release();
  expect(remove).toHaveBeenCalled();
});

test('announces without interrupting, and moves focus', () => {
  const view = {};
  services.screenReader.announce('Saved');
  services.screenReader.focus(view);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

test("hides from the app switcher by the platform's own means", async () => {
  const [hide, show] = isAndroid
    ? [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync]
    : [screenCapture.enableAppSwitcherProtectionAsync, screenCapture.disableAppSwitcherProtectionAsync];
  await services.appSwitcher.setContentHidden(true);
  expect(hide.mock.calls).toEqual([isAndroid ? [] : [1]]);
  expect(show).not.toHaveBeenCalled();
  await services.appSwitcher.setContentHidden(false);
  expect(show).toHaveBeenCalledTimes(1);
});

test('a tick that the phone cannot play is let go', () => {
  const play = isAndroid ? haptics.performAndroidHapticsAsync : haptics.impactAsync;
  play.mockRejectedValue(new Error('No haptics'));
  services.haptics.tick();
  expect(play).toHaveBeenCalledWith(isAndroid ? 'context-click' : 'light');
});

test("opens links and the phone's settings", async () => {
  await services.links.open(services.billing.manageUrl);
  await services.links.openPhoneSettings();
  expect(linking.openURL).toHaveBeenCalledWith(services.billing.manageUrl);
  expect(linking.openSettings).toHaveBeenCalled();
});
