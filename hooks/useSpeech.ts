import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';

/** Returns a function that says English text, or null without an on-device voice. */
export function useSpeech(): ((text: string) => void) | null {
  const { speech } = useAdapters();
  const { data: voiceId } = useQuery({
    queryKey: ['englishVoice'],
    queryFn: speech.findEnglishVoice,
  });

  useEffect(() => () => void speech.stopSpeaking(), [speech]);

  return voiceId ? (text) => void speech.speakText(text, voiceId) : null;
}
