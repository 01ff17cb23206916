import { getAvailableVoicesAsync, speak, stop, type Voice, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './adapters';

/** Slightly slower than normal, for a learner. */
const SPEECH_RATE = 0.85;
/** Apple's novelty and Eloquence voices are poor pronunciation models. */
const UNSUITABLE_VOICE = /^com\.apple\.(?:speech\.synthesis|eloquence)\./;

/** On Android only an identifier that ends in `-local` is known to need no network. */
function isOnDevice({ identifier }: Voice): boolean {
  return Platform.OS !== 'android' || identifier.endsWith('-local');
}

function scoreVoice({ language, quality }: Voice): number {
  return (/^en[-_](?:US|GB)/.test(language) ? 2 : 0) + (quality === VoiceQuality.Enhanced ? 1 : 0);
}

export const speech: Speech = {
  async findEnglishVoice() {
    const voices = await getAvailableVoicesAsync();
    const [bestVoice] = voices
      .filter((voice) => /^en(?:[-_]|$)/.test(voice.language))
      .filter((voice) => isOnDevice(voice) && !UNSUITABLE_VOICE.test(voice.identifier))
      .sort((left, right) => scoreVoice(right) - scoreVoice(left));
    return bestVoice?.identifier ?? null;
  },

  async speakText(text, voiceId) {
    await stop();
    // The app's default audio session on iOS is muted by the silent switch.
    speak(text, { voice: voiceId, rate: SPEECH_RATE, useApplicationAudioSession: false });
  },

  stopSpeaking: () => stop(),
};
