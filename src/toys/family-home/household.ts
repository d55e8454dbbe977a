export const PEOPLE = ['mum', 'dad', 'baby', 'grandma', 'grandpa'] as const;
export const ROOMS = ['kitchen', 'lounge', 'bathroom', 'bedroom'] as const;

export type Person = (typeof PEOPLE)[number];
export type Room = (typeof ROOMS)[number];

/** Each room has two places: its furniture, and the floor beside it. */
export interface Place {
  room: Room;
  settled: boolean;
}

export type Household = Record<Person, Place>;

export const MORNING: Household = {
  mum: { room: 'kitchen', settled: false },
  dad: { room: 'bedroom', settled: false },
  baby: { room: 'lounge', settled: false },
  grandma: { room: 'lounge', settled: true },
  grandpa: { room: 'kitchen', settled: true },
};

export const PLACES: Place[] = ROOMS.flatMap((room) => [
  { room, settled: true },
  { room, settled: false },
]);

export function whoIsAt(household: Household, { room, settled }: Place): Person | undefined {
  return PEOPLE.find((one) => household[one].room === room && household[one].settled === settled);
}

/** Whoever is there already makes way: within the room if they can, or else by swapping. */
export function moveTo(household: Household, person: Person, place: Place): Household {
  const other = whoIsAt(household, place);
  const moved = { ...household, [person]: place };
  if (!other || other === person) return moved;
  const beside = { room: place.room, settled: !place.settled };
  return { ...moved, [other]: whoIsAt(moved, beside) ? household[person] : beside };
}

/** Where a tap sends someone: round the house, from one piece of furniture to the next. */
export function nextPlace({ room }: Place): Place {
  return { room: ROOMS[(ROOMS.indexOf(room) + 1) % ROOMS.length] ?? room, settled: true };
}
