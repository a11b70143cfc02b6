import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { Appearance } from 'react-native';
import { deviceClipboard } from '@/services/core/clipboard';
import { deviceHaptics } from '@/services/core/haptics';
import { deviceSystemUi } from '@/services/core/systemUi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));

test('rejects a copy that the native clipboard reports as failed', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(deviceClipboard.writeText('value')).rejects.toThrow('setStringAsync returned false');
});

test('plays a light impact for a tap, also if the native call rejects', () => {
  impactAsync.mockRejectedValue(new Error('no vibrator'));

  deviceHaptics.playTap();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('returns the color scheme to the system for the System appearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  deviceSystemUi.applyAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
