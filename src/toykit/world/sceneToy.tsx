import type { ReactElement } from 'react';

import type { SoundName } from '@/assets/sounds';
import { useMemory, type Toy } from '@/toykit/stage/toy';

import { PlaceView } from './PlaceView';
import { memoryOf } from './remembering';
import type { Scene } from './Turn';
import { useWorld } from './useWorld';

/** A toy that is all world. Its things' own sounds are loaded first, unless `options` names others. */
export function sceneToy(scene: Scene, options: Partial<Toy> = {}): Toy {
  const shape = memoryOf(scene);

  function AsItStarts(): ReactElement {
    return <PlaceView live={useWorld(scene)} />;
  }

  function AsItWasLeft(): ReactElement {
    return <PlaceView live={useWorld(scene, useMemory(shape))} />;
  }

  const things = Object.values(scene.things);
  const moversFirst = [...things.filter(({ is }) => is), ...things.filter(({ is }) => !is)];
  const sounds = new Set<SoundName>(['tap', ...moversFirst.flatMap(({ sound }) => sound ?? [])]);
  const opening = scene.forgets ? { View: AsItStarts } : { View: AsItWasLeft, memory: shape };
  return { ...opening, sounds: [...sounds], ...options };
}
