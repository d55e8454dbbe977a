import { fields, flag, optional, text, whole } from '@/rules/shape';
import type { MemoryShape } from '@/toykit/memory/memory';

import type { InSlot, Setting } from './setting';
import { isInSlot, startOf, type Item, type Loose, type World } from './world';

export type Remembered = Pick<World, 'place' | 'items' | 'settledOn'>;

const share = (value: unknown): value is number =>
  typeof value === 'number' && value >= 0 && value <= 1;
const isLoose = fields<Loose>({ place: text, across: share, down: share });
const isSeated = fields<InSlot>({ holder: text, slot: whole(0) });
const isItem = fields<Pick<Item, 'at' | 'pose' | 'hidden' | 'facesRight' | 'contents'>>({
  at: optional((at): at is Loose | InSlot => isLoose(at) || isSeated(at)),
  pose: optional(text),
  hidden: optional(flag),
  facesRight: optional(flag),
  contents: optional((list): list is string[] => Array.isArray(list) && list.every(text)),
});
const isRemembered = fields<{ place: string; items: object; settledOn?: string }>({
  settledOn: optional(text),
  place: text,
  items: (items): items is object => typeof items === 'object' && items !== null,
});

const lasting = ({ at, pose, hidden, facesRight, contents }: Item): Item => ({
  at,
  pose,
  hidden,
  facesRight,
  contents,
});

/** What lasts of a world: where things are, and no count of anything. */
export function rememberedOf({ place, items, settledOn }: World): Remembered {
  const staying = Object.entries(items).filter(([, item]) => !item.passing);
  return {
    place,
    settledOn,
    items: Object.fromEntries(staying.map(([id, item]) => [id, lasting(item)])),
  };
}

function isKnown({ places, things }: Setting, id: string, { at }: Item): boolean {
  const traits = Object.keys(things).includes(id) && (things[id]?.is ?? []);
  if (!traits || !at) return !!traits;
  if (!isInSlot(at)) return Object.keys(places).includes(at.place);
  const slot = things[at.holder]?.slots?.[at.slot];
  return !!slot && traits.includes(slot.takes);
}

/** A thing or a place that this release does not have is skipped, and the rest opens. */
export function memoryOf(setting: Setting): MemoryShape<Remembered> {
  return {
    version: 1,
    read(stored) {
      const start = startOf(setting);
      if (!isRemembered(stored)) return start;
      const items = Object.entries(stored.items).flatMap(([id, item]) =>
        isItem(item) && isKnown(setting, id, item) ? [[id, lasting(item)] as const] : [],
      );
      const place = Object.keys(setting.places).find((name) => name === stored.place);
      return {
        place: place ?? start.place,
        settledOn: stored.settledOn,
        items: Object.fromEntries(items),
      };
    },
  };
}
