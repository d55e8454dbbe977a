import { REACH, type Grip, type Target } from '@/touch/fingers';
import type { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import type { Hand } from '@/toykit/motion/useMotion';
import { CHOOSES_FROM_MONTHS, type Picked } from '@/toykit/stage/choosing';
import type { Play } from '@/toykit/stage/toy';
import { afterFrame } from '@/utils/afterFrame';
import { gapTo, rectAround, type Point, type Rect } from '@/utils/geometry';

import { dragFrom } from './drag';
import { heightOf, isDrawnAt } from './look';
import type { PieceProps } from './pieceProps';

/** The least width and height of anything a child touches, in stage units. */
export const SMALLEST_TARGET = 64;

/** What fingers do with one piece. It outlives renders, so a render makes no handlers. */
export class Handler implements Target, Picked {
  layer = 0;
  readonly reach?: number;
  private unit = 1;

  constructor(
    private props: PieceProps,
    private readonly play: Play,
    private readonly motion: SpriteMotion,
    private readonly setHand: (hand: Hand) => void,
    private readonly setPicked: (picked: boolean) => void,
  ) {
    this.reach = play.toy.answersSlaps ? Infinity : undefined;
  }

  /** Told how the piece is shown, after each render. */
  update(props: PieceProps, layer: number, unit: number): void {
    this.props = props;
    this.layer = layer;
    this.unit = unit;
  }

  box(): Rect | null {
    return this.props.disabled ? null : this.area();
  }

  isDrawnAt(point: Point): boolean {
    return isDrawnAt(this.props, this.motion.where(), point);
  }

  press(finger: Point): Grip | undefined {
    // Not in a transition, so that the first frame after the touch already moves.
    this.motion.wake();
    const fromAfar = gapTo(this.area(), finger) * this.unit > REACH + 1;
    this.play.voice.withoutSilence(() => (fromAfar ? this.stir(finger) : this.answer(finger)));
    return this.props.onDrop && !fromAfar ? this.pickUp(finger) : undefined;
  }

  /** A screen reader's touch and tap. */
  readonly activate = (): void => {
    this.answer(this.motion.where());
    afterFrame(() => this.tap());
  };

  placeAt(point: Point): void {
    this.play.voice.sound('pick');
    this.putDown();
    afterFrame(() => this.props.onDrop?.(point));
  }

  putDown(): void {
    const { picking } = this.play;
    if (picking.getState() !== this) return;
    picking.setState(null, true);
    this.setPicked(false);
  }

  private area(): Rect {
    const width = Math.max(this.props.size, SMALLEST_TARGET);
    const height = Math.max(heightOf(this.props), SMALLEST_TARGET);
    return rectAround(this.motion.where(), width, height);
  }

  private answer(finger: Point): void {
    const { sound, word, reaction = 'hop', onTouch } = this.props;
    const { voice } = this.play;
    afterFrame(() => {
      if (sound && word) voice.call(sound, word);
      else if (sound) voice.sound(sound);
      else if (word) voice.say(word);
      this.motion.react(reaction);
      onTouch?.(finger);
    });
  }

  // A word is said only for what the finger hit, or a slap on the sky would teach "horse".
  private stir(finger: Point): void {
    const { sound = 'tap', reaction = 'hop' } = this.props;
    afterFrame(() => {
      this.play.voice.sound(sound);
      this.motion.react(reaction);
      this.play.sparks.ripple(finger);
    });
  }

  private tap(): void {
    const { picking, ageMonths } = this.play;
    if (!this.props.picks || ageMonths < CHOOSES_FROM_MONTHS) return this.props.onTap?.();
    picking.getState()?.putDown();
    picking.setState(this, true);
    this.setPicked(true);
  }

  private hold(held: boolean, then?: () => void): void {
    afterFrame(() => {
      this.setHand({ held });
      this.props.onHeld?.(held);
      then?.();
    });
  }

  private pickUp(finger: Point): Grip {
    const centre = this.motion.where();
    this.motion.halt();
    this.hold(true);
    return dragFrom(finger, centre, {
      move: (point) => {
        this.motion.putAt(this.props.keepTo?.(point) ?? point);
        afterFrame(() => this.props.onDrag?.(point));
      },
      drop: (point) =>
        this.hold(false, () => {
          this.putDown();
          this.props.onDrop?.(point);
        }),
      tap: () => this.hold(false, () => this.tap()),
      cancel: () => this.hold(false),
    });
  }
}
