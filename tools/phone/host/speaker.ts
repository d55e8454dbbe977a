// expo-av's native module. It notes what starts to play, and every clip lasts the same time.
import { forget, later, reply } from './clock';
import { expoModule } from './nativeModule';

interface Status {
  uri: string;
  isLoaded: boolean;
  volume?: number;
  shouldPlay?: boolean;
  isPlaying?: boolean;
  isLooping?: boolean;
}

const CLIP_MS = 600;
const players: { status: Status; ending: number }[] = [];

export const speaker = {
  /** Every audible start, in order, named as Android does: `sounds_tap`, `voices_en_cow`. */
  heard: [] as string[],
  mostPlayers: 0,
  /** Muted players included. While there is one, iOS keeps the audio session active. */
  playing: (): Status[] => players.map(({ status }) => status).filter(({ isPlaying }) => isPlaying),
  sounding: (): string[] =>
    speaker.playing().flatMap(({ uri, volume }) => (volume ? [nameOf(uri)] : [])),
};

function nameOf(uri: string): string {
  return uri.replace(/.*assets[/_]|\.\w+$/g, '').replace(/\//g, '_');
}

function finish(key: number, status: Status): void {
  status.isPlaying = false;
  audioModule.emit('didUpdatePlaybackStatus', { key, status: { ...status, didJustFinish: true } });
}

function change(key: number, wanted: Partial<Status>): Promise<Status | undefined> {
  const player = players[key]!;
  const status = Object.assign(player.status, wanted);
  if (wanted.shouldPlay !== undefined) {
    status.isPlaying = wanted.shouldPlay;
    forget(player.ending);
  }
  if (wanted.shouldPlay && status.volume) speaker.heard.push(nameOf(status.uri));
  if (wanted.shouldPlay && !status.isLooping)
    player.ending = later(CLIP_MS, () => finish(key, status));
  return reply(() => ({ ...status }));
}

export const audioModule = expoModule({
  loadForSound({ uri }: { uri: string }, status: Partial<Status>) {
    const key = players.push({ status: { uri, isLoaded: true }, ending: 0 }) - 1;
    const loaded = players.filter((player) => player.status.isLoaded);
    speaker.mostPlayers = Math.max(speaker.mostPlayers, loaded.length);
    return change(key, status).then((now) => [key, now]);
  },
  setStatusForSound: change,
  replaySound: change,
  getStatusForSound: (key: number) => change(key, {}),
  unloadForSound: (key: number) => change(key, { isLoaded: false, shouldPlay: false }),
});
