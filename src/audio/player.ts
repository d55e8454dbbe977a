import { Audio } from 'expo-av';

/** One loaded clip. Any call may reject, or never answer. */
export interface Player {
  play: (volume: number) => Promise<unknown>;
  stop: () => Promise<unknown>;
  setVolume: (volume: number) => Promise<unknown>;
  unload: () => Promise<unknown>;
}

let audioMode: Promise<void> | undefined;

export async function loadPlayer(source: number, loops: boolean): Promise<Player> {
  // Otherwise the iOS silent switch mutes every voice. A refusal is tried again by the next load.
  await (audioMode ??= Audio.setAudioModeAsync({ playsInSilentModeIOS: true }).catch(() => {
    audioMode = undefined;
  }));
  const { sound } = await Audio.Sound.createAsync(source, { shouldPlay: false, isLooping: loops });
  let atStart = true;

  const stop = async (): Promise<unknown> => {
    if (atStart) return undefined;
    atStart = true;
    return sound.stopAsync();
  };
  sound.setOnPlaybackStatusUpdate((status) => {
    // A finished clip keeps Android's audio focus until it is stopped.
    if (status.isLoaded && status.didJustFinish && !loops) stop().catch(() => undefined);
  });

  return {
    play(volume) {
      // Rewinding delays the sound, so it is done only when needed.
      const rewinds = !atStart;
      atStart = false;
      // The volume goes first, in its own call: a browser would apply it only after starting.
      return Promise.all([
        sound.setVolumeAsync(volume),
        rewinds ? sound.replayAsync() : sound.playAsync(),
      ]);
    },
    stop,
    setVolume: (volume) => sound.setVolumeAsync(volume),
    unload: () => sound.unloadAsync(),
  };
}
