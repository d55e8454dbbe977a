import type { Clip } from './clip';
import { MAX_PLAYERS, type PlayerPool } from './playerPool';

const MUSIC_VOLUME = 0.4;
const DUCKED = 0.3;

export interface Levels {
  /** 0 to 100. */
  narration: number;
  /** 0 to 100. */
  effects: number;
  musicOn: boolean;
}

/** Narration, effects and music, each with its own level. A channel at 0 plays nothing. */
export class Channels {
  private levels: Levels = { narration: 0, effects: 0, musicOn: false };
  private fade = 1;
  private awake = true;
  private speech: { clip: Clip; timer: ReturnType<typeof setTimeout> } | null = null;
  private music: Clip | null = null;
  private musicPlaying = false;
  private sessionKeeper: Clip | null = null;
  private readonly answered = new Set<Clip>();

  constructor(private readonly pool: PlayerPool) {}

  setLevels(levels: Levels): void {
    this.levels = levels;
    this.mixMusic();
  }

  /** Turns everything down together, from 1 to 0. */
  setFade(fade: number): void {
    this.fade = fade;
    this.mixMusic();
  }

  /** Silence while the app is not in front: an interrupted clip would resume by itself. */
  setAwake(awake: boolean): void {
    this.awake = awake;
    if (!awake) this.pool.stopAll();
    else if (this.sessionKeeper) this.keepSession(this.sessionKeeper);
    this.mixMusic();
  }

  effect(clip: Clip): void {
    const volume = this.volumeOf(this.levels.effects);
    if (volume > 0) this.start(clip, volume);
  }

  /** Runs a touch's answer. If all that it plays must load first, `cover` is heard meanwhile. */
  withoutSilence(answer: () => void, cover: Clip): void {
    this.answered.clear();
    answer();
    const clips = [...this.answered];
    const waits = clips.length > 0 && !clips.some((clip) => this.pool.isLoaded(clip));
    if (waits && this.pool.isLoaded(cover)) this.effect(cover);
  }

  stopEffect(clip: Clip): void {
    this.pool.stop(clip);
  }

  /** A new word replaces the one being spoken. */
  speak(clip: Clip): void {
    this.endSpeech(this.speech?.clip !== clip);
    const volume = this.volumeOf(this.levels.narration);
    if (volume > 0) {
      this.start(clip, volume);
      const timer = setTimeout(() => {
        this.endSpeech(false);
        this.mixMusic();
      }, clip.ms);
      this.speech = { clip, timer };
    }
    this.mixMusic();
  }

  hush(): void {
    this.endSpeech(true);
    this.mixMusic();
  }

  playMusic(clip: Clip): void {
    this.music = clip;
    this.mixMusic();
  }

  /** Loops `clip` unheard until `release`. A silent app leaves the session to other apps. */
  keepSession(clip: Clip): void {
    this.sessionKeeper = clip;
    if (this.volumeOf(this.levels.narration + this.levels.effects) > 0)
      this.pool.play(clip, 0, true);
  }

  /** Loads clips ahead of the first touch, leaving a player for the music. */
  warm(clips: readonly Clip[]): void {
    clips.slice(0, MAX_PLAYERS - 1).forEach((clip) => this.pool.warm(clip));
  }

  /** Stops and unloads everything. */
  release(): void {
    this.endSpeech(false);
    this.music = this.sessionKeeper = null;
    this.musicPlaying = false;
    this.pool.empty();
  }

  private start(clip: Clip, volume: number): void {
    this.answered.add(clip);
    this.pool.play(clip, volume);
  }

  private volumeOf(level: number): number {
    return this.awake ? (level / 100) * this.fade : 0;
  }

  private endSpeech(cutShort: boolean): void {
    if (!this.speech) return;
    clearTimeout(this.speech.timer);
    if (cutShort) this.pool.stop(this.speech.clip);
    this.speech = null;
  }

  private mixMusic(): void {
    if (!this.music) return;
    const level = this.levels.musicOn ? 100 * MUSIC_VOLUME * (this.speech ? DUCKED : 1) : 0;
    const volume = this.volumeOf(level);
    if (volume === 0) this.pool.stop(this.music);
    else if (this.musicPlaying) this.pool.setVolume(this.music, volume);
    else this.pool.play(this.music, volume, true);
    this.musicPlaying = volume > 0;
  }
}
