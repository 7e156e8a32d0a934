import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

test("a press uses the system's own touch feedback", () => {
  haptics.press();
  expect(performAndroidHapticsAsync.mock.calls).toEqual(Platform.OS === 'android' ? [['virtual-key']] : []);
  expect(impactAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [['light']] : []);
});
