export const PEOPLE = ['mum', 'baby', 'grandma', 'grandpa'] as const;

export type Person = (typeof PEOPLE)[number];
export type Stop = 'left' | 'right';
export type Travellers = Record<Stop | 'bus', readonly Person[]>;

export const WAITING: Travellers = {
  left: ['mum', 'baby'],
  right: ['grandma', 'grandpa'],
  bus: [],
};

const STOP_LENGTH = 0.35;

/** The stop beside a place on the street, which runs from 0 to 1. */
export function stopBeside(along: number): Stop | undefined {
  if (along <= STOP_LENGTH) return 'left';
  return along >= 1 - STOP_LENGTH ? 'right' : undefined;
}

/** The riders get off, and those who were waiting get on. */
export function callAt(travellers: Travellers, stop: Stop): Travellers {
  return { ...travellers, bus: travellers[stop], [stop]: travellers.bus };
}
