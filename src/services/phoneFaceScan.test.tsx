import * as library from 'expo-local-authentication';
import { Platform } from 'react-native';

import { phoneFaceScan } from './phoneFaceScan';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = library.AuthenticationType;
const { NONE, SECRET, BIOMETRIC_STRONG } = library.SecurityLevel;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a face', 'enrolled', BIOMETRIC_STRONG, FACIAL_RECOGNITION, true],
  ['a face that is locked out for now', 'enrolled', SECRET, FACIAL_RECOGNITION, true],
  ['no face yet', 'passcodeOnly', SECRET, FACIAL_RECOGNITION, false],
  ['only a fingerprint reader', 'passcodeOnly', BIOMETRIC_STRONG, FINGERPRINT, true],
  ['no passcode', 'noPasscode', NONE, FACIAL_RECOGNITION, false],
])('a phone with %s is %s', async (_, enrolment, level, scanner, isEnrolled) => {
  library.getEnrolledLevelAsync.mockResolvedValue(level);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([scanner]);
  library.isEnrolledAsync.mockResolvedValue(isEnrolled);
  expect(await phoneFaceScan.enrolment()).toBe(enrolment);
});

test('a scan keeps the passcode as its fallback, and on Android first ends a stuck prompt', async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });
  expect(await phoneFaceScan.scan('Unlock')).toBe(true);
  expect(library.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    requireConfirmation: false,
  });
  expect(library.cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a refused scan and a broken one both fail without rejecting', async () => {
  library.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  library.authenticateAsync.mockRejectedValueOnce(new Error('No activity'));
  expect([await phoneFaceScan.scan('Unlock'), await phoneFaceScan.scan('Unlock')]).toEqual([false, false]);
});
