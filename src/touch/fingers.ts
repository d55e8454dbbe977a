import { centreOf, distance, gapTo, least, type Point, type Rect } from '@/utils/geometry';

/** A miss by up to this many points goes to the nearest target. */
export const REACH = 24;

/** What one finger does after landing on a target. Exactly one of `lift` and `cancel` ends it. */
export interface Grip {
  move?: (point: Point) => void;
  lift?: (point: Point) => void;
  cancel?: () => void;
}

export interface Target {
  /** In window points. Null while the target cannot be touched. */
  box: () => Rect | null;
  press: (point: Point) => Grip | void;
  /** Whether anything of it is drawn at a point in its box. A finger goes through its gaps. */
  isDrawnAt?: (point: Point) => boolean;
  /** The higher layer wins an overlap. Within a layer, the nearer centre does. */
  layer?: number;
  /** How wide a miss still counts, if not `REACH`. */
  reach?: number;
  /** A ground gets only the touches that no other target is within reach of. */
  ground?: boolean;
  /** Takes many fingers at once. Otherwise the newest finger takes over, so a palm pins nothing. */
  shared?: boolean;
}

export type TargetRef = { readonly current: Target };

interface Candidate {
  ref: TargetRef;
  gap: number;
  toCentre: number;
}

function topmost(candidates: Candidate[]): Candidate | undefined {
  const top = Math.max(...candidates.map(({ ref }) => ref.current.layer ?? 0));
  const onTop = candidates.filter(({ ref }) => (ref.current.layer ?? 0) === top);
  return least(onTop, ({ toCentre }) => toCentre);
}

/** Knows which finger holds which target. Every finger is independent. */
export class Fingers {
  private readonly targets = new Set<TargetRef>();
  private readonly held = new Map<number, { ref: TargetRef; grip: Grip }>();

  /** Returns the function that removes the target again. */
  add(ref: TargetRef): () => void {
    this.targets.add(ref);
    return () => {
      this.targets.delete(ref);
      this.cancelHoldersOf(ref);
    };
  }

  down(finger: number, point: Point): void {
    this.cancel(finger);
    const ref = this.targetAt(point);
    if (!ref) return;
    if (!ref.current.shared) this.cancelHoldersOf(ref);
    const grip = ref.current.press(point);
    if (grip) this.held.set(finger, { ref, grip });
  }

  move(finger: number, point: Point): void {
    this.held.get(finger)?.grip.move?.(point);
  }

  up(finger: number, point: Point): void {
    this.letGo(finger)?.lift?.(point);
  }

  cancel(finger: number): void {
    this.letGo(finger)?.cancel?.();
  }

  cancelAll(): void {
    [...this.held.keys()].forEach((finger) => this.cancel(finger));
  }

  private letGo(finger: number): Grip | undefined {
    const grip = this.held.get(finger)?.grip;
    this.held.delete(finger);
    return grip;
  }

  private cancelHoldersOf(ref: TargetRef): void {
    this.held.forEach((holder, finger) => {
      if (holder.ref === ref) this.cancel(finger);
    });
  }

  private targetAt(point: Point): TargetRef | undefined {
    const near = [...this.targets].flatMap((ref): Candidate[] => {
      const box = ref.current.box();
      if (!box) return [];
      const gap = gapTo(box, point);
      if (gap > (ref.current.reach ?? REACH)) return [];
      return [{ ref, gap, toCentre: distance(centreOf(box), point) }];
    });
    const pieces = near.filter(({ ref }) => !ref.current.ground);
    const candidates = pieces.length > 0 ? pieces : near;
    const under = candidates.filter(({ gap }) => gap === 0);
    const seen = under.filter(({ ref }) => ref.current.isDrawnAt?.(point) ?? true);
    const hit = topmost(seen) ?? least(under, ({ toCentre }) => toCentre);
    return (hit ?? least(candidates, ({ gap }) => gap))?.ref;
  }
}
