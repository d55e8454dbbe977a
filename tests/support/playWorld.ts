import { stageFor } from '@/toykit/stage/stage';
import { step } from '@/toykit/world/step';
import { Survey } from '@/toykit/world/Survey';
import { startOf } from '@/toykit/world/world';

export function stageOf(width, height) {
  const wide = width > height;
  const unit = wide ? Math.min(width / 720, height / 480) : Math.min(width / 360, height / 640);
  return stageFor({ width, height, wide, unit, safe: { x: 0, y: 0, width, height } });
}

/** Plays a scene with no screen. `heard` lists its sounds, and its words in quotes. */
export function playWorld(scene, { stage = stageOf(360, 640), remembered = {} } = {}) {
  let world = { ...startOf(scene), ...remembered };
  let now = 0;
  const timers = new Map();
  const heard = [];

  function happen(event) {
    const result = step(scene, stage, world, event);
    world = result.world;
    for (const { after, key, rule, sound, rub, then, say } of result.effects) {
      if (rule) timers.set(key, { at: now + after, rule });
      const words = [then ?? [], say ?? []].flat().map((word) => `"${word}"`);
      heard.push(...[sound ?? rub ?? []].flat(), ...words);
    }
  }

  function wait(ms = 3000) {
    const end = now + ms;
    for (;;) {
      const [key, timer] = [...timers].sort(([, one], [, other]) => one.at - other.at)[0] ?? [];
      if (!timer || timer.at > end) break;
      timers.delete(key);
      now = timer.at;
      happen({ waited: timer.rule });
    }
    now = end;
  }

  const seen = () => new Survey(scene, stage, world);
  function handle(id, ending) {
    happen({ touched: id });
    if (!seen().is(id, 'moves')) return;
    happen({ held: id, is: true });
    happen({ held: id, is: false });
    happen(ending);
  }

  happen({ opened: true });
  return {
    heard,
    happen,
    wait,
    seen,
    tap: (id) => handle(id, { tapped: id }),
    /** To a point, or onto another thing. */
    drag: (id, to) =>
      handle(id, { dropped: id, at: typeof to === 'string' ? seen().pointOf(to) : to }),
    holderOf: (id) => seen().seatOf(id)?.holder,
  };
}
