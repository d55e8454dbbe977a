import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { sounds, type SoundName } from '@/assets/sounds';
import type { Channels } from '@/audio/channels';
import { Timers } from '@/utils/timers';

import type { LanguagePack } from './languagePack';

const BREATH_MS = 120;
const MISSING_CLIP_MS = 500;
const CAPTION_LINGER_MS = 2000;
const LONGEST_WAIT_FOR_A_CALL_MS = 800;
const RUB_EVERY_MS = 240;

export interface Line {
  /** The key of a word or a letter sound. Without one, the line is a silent beat. */
  word?: string;
  /** Shown instead of the word's own text. */
  caption?: ReactNode;
  /** How long until the next line, if not the length of the clip. */
  ms?: number;
  /** For movement in step with speech. It never runs if newer speech comes first. */
  onStart?: () => void;
}

/** What a toy sounds and says. Captions and pacing are the same with the volume at 0. */
export class Voice {
  readonly caption = createStore<ReactNode>(() => null);
  private readonly timers = new Timers();
  private readonly rubbing = new Set<SoundName>();

  constructor(
    private readonly channels: Channels,
    private readonly pack: LanguagePack,
  ) {}

  /** Loads the words that a child is about to touch. */
  warm(words: readonly (string | undefined)[]): void {
    this.channels.warm(words.flatMap((word) => this.pack.voices[word ?? ''] ?? []));
  }

  /** Runs a touch's answer, with a soft tap in front of a clip that has yet to load. */
  withoutSilence(answer: () => void): void {
    this.channels.withoutSilence(answer, sounds.tap);
  }

  sound(name: SoundName): void {
    this.channels.effect(sounds[name]);
  }

  stopSound(name: SoundName): void {
    this.channels.stopEffect(sounds[name]);
  }

  /** Call on every move of a finger: the sound repeats at its own pace. */
  rub(name: SoundName): void {
    if (this.rubbing.has(name)) return;
    this.rubbing.add(name);
    this.timers.after(RUB_EVERY_MS, () => this.rubbing.delete(name));
    this.sound(name);
  }

  /** Speaks the lines in turn, in place of whatever was being said. Returns how long they take. */
  say(...script: (string | Line)[]): number {
    const lines = script.map((line) => (typeof line === 'string' ? { word: line } : line));
    this.speakFrom(lines);
    return lines.reduce((total, line) => total + this.lengthOf(line), 0);
  }

  /** A thing's own sound, then its name. */
  call(sound: SoundName, word: string): void {
    const ms = Math.min(sounds[sound].ms, LONGEST_WAIT_FOR_A_CALL_MS);
    this.sound(sound);
    this.say({ caption: this.pack.text(word), ms }, word);
  }

  close(): void {
    this.timers.clear();
    this.rubbing.clear();
    this.channels.release();
  }

  private lengthOf({ word, ms }: Line): number {
    return ms ?? (this.pack.voices[word ?? '']?.ms ?? MISSING_CLIP_MS) + BREATH_MS;
  }

  private speakFrom([line, ...rest]: Line[]): void {
    if (!line) {
      this.timers.after(CAPTION_LINGER_MS, () => this.caption.setState(null, true), 'speech');
      return;
    }
    const clip = this.pack.voices[line.word ?? ''];
    if (clip) this.channels.speak(clip);
    else this.channels.hush();
    const text = line.caption ?? (line.word && this.pack.text(line.word));
    if (text) this.caption.setState(text, true);
    this.timers.after(this.lengthOf(line), () => this.speakFrom(rest), 'speech');
    line.onStart?.();
  }
}
