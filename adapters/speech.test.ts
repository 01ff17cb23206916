import { getAvailableVoicesAsync, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from './speech';

jest.mock('expo-speech');

function setVoices(languagesById: Record<string, string>): void {
  const voices = Object.entries(languagesById).map(([identifier, language]) => ({
    identifier,
    language,
    name: identifier,
    quality: VoiceQuality.Default,
  }));
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(voices);
}

test('finds no voice when none is English', async () => {
  setVoices({ 'cmn-cn-local': 'zh-CN' });
  expect(await speech.findEnglishVoice()).toBeNull();
});

test('prefers an American or British voice', async () => {
  setVoices({ 'en-in-local': 'en-IN', 'en-gb-local': 'en-GB' });
  expect(await speech.findEnglishVoice()).toBe('en-gb-local');
});

test('on Android, skips a voice that may use the network', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setVoices({ 'en-us-network': 'en-US', 'en-us-language': 'en-US' });
  expect(await speech.findEnglishVoice()).toBeNull();
});

test('on iOS, skips a novelty voice', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setVoices({
    'com.apple.speech.synthesis.voice.Bells': 'en-US',
    'com.apple.voice.compact.en-US': 'en-US',
  });
  expect(await speech.findEnglishVoice()).toBe('com.apple.voice.compact.en-US');
});
