import { screenPrivacy } from '@/services/device/screen-privacy';

import { testOnAndroid, testOnIos } from './platform';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
}));
const nativeModule = jest.requireMock('expo-screen-capture/build/ExpoScreenCapture');

testOnAndroid('the secure flag is set again for a recreated activity', async () => {
  await screenPrivacy.enableProtection();
  await screenPrivacy.enableProtection();

  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(2);
});

testOnIos('the app switcher blur has full intensity', async () => {
  await screenPrivacy.enableProtection();

  expect(nativeModule.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});
