import { Audio } from 'expo-av';

/** One loaded clip. Any call may reject, or never answer. */
export interface Player {
  play: (volume: number) => Promise<unknown>;
  stop: () => Promise<unknown>;
  setVolume: (volume: number) => Promise<unknown>;
  unload: () => Promise<unknown>;
}

export async function loadPlayer(source: number, loops: boolean): Promise<Player> {
  // Otherwise the iOS silent switch mutes every voice.
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const { sound } = await Audio.Sound.createAsync(source, { shouldPlay: false, isLooping: loops });
  sound.setOnPlaybackStatusUpdate((status) => {
    // A finished clip keeps Android's audio focus until it is stopped.
    if (status.isLoaded && status.didJustFinish && !loops) sound.stopAsync().catch(() => undefined);
  });

  return {
    // The volume goes first, in its own call: a browser would apply it only after starting.
    play: (volume) => Promise.all([sound.setVolumeAsync(volume), sound.replayAsync()]),
    stop: () => sound.stopAsync(),
    setVolume: (volume) => sound.setVolumeAsync(volume),
    unload: () => sound.unloadAsync(),
  };
}
