export const CREW = ['astronaut', 'dog', 'alien'] as const;

export type Member = (typeof CREW)[number];
export type World = 'earth' | 'moon';

export interface Voyage {
  phase: 'landed' | 'countdown' | 'flying' | 'landing';
  /** Where the rocket stands, last stood, or is coming down. */
  world: World;
  /** The alien is `hiding` until someone visits the moon. */
  crew: Record<Member, World | 'aboard' | 'hiding'>;
}

export type Step =
  | { type: 'board'; member: Member }
  | { type: 'approach'; world: World }
  | { type: 'countDown' | 'liftOff' | 'touchDown' | 'meet' };

export const ON_THE_PAD: Voyage = {
  phase: 'landed',
  world: 'earth',
  crew: { astronaut: 'earth', dog: 'earth', alien: 'hiding' },
};

export function isGrounded({ phase }: Voyage): boolean {
  return phase === 'landed' || phase === 'countdown';
}

/** A step that makes no sense at this moment changes nothing. */
export function advance(voyage: Voyage, step: Step): Voyage {
  const { phase, world, crew } = voyage;
  // The rocket never leaves without its pilot.
  const piloted = { ...crew, astronaut: 'aboard' } as const;
  switch (step.type) {
    case 'board':
      if (!isGrounded(voyage) || crew[step.member] !== world) return voyage;
      return { ...voyage, crew: { ...crew, [step.member]: 'aboard' } };
    case 'countDown':
      return phase === 'landed' ? { world, phase: 'countdown', crew: piloted } : voyage;
    case 'liftOff':
      return isGrounded(voyage) ? { world, phase: 'flying', crew: piloted } : voyage;
    case 'approach':
      return phase === 'flying' ? { crew, phase: 'landing', world: step.world } : voyage;
    case 'touchDown': {
      if (phase !== 'landing') return voyage;
      const ashore = { ...crew };
      for (const member of CREW) if (crew[member] === 'aboard') ashore[member] = world;
      return { world, phase: 'landed', crew: ashore };
    }
    case 'meet':
      if (!isGrounded(voyage) || world !== 'moon' || crew.alien !== 'hiding') return voyage;
      return { ...voyage, crew: { ...crew, alien: 'moon' } };
  }
}
