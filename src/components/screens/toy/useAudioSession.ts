import { useEffect } from 'react';
import { Platform } from 'react-native';

import { music } from '@/assets/music';
import { mixer } from '@/audio/mixer';

/** iOS drops the audio session whenever nothing plays, and the next sound then waits for it. */
export function useAudioSession(): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    // A copy, so that it gets a player apart from the music's.
    mixer.keepSession({ ...music.room });
    return () => mixer.release();
  }, []);
}
