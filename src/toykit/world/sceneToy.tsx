import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoundName } from '@/assets/sounds';
import { Ground } from '@/toykit/pieces/Ground';
import { Spot } from '@/toykit/pieces/Spot';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { useMemory, usePlay, type Toy } from '@/toykit/stage/toy';
import { offset } from '@/utils/geometry';
import { useLatest } from '@/utils/useLatest';

import { memoryOf } from './remembering';
import { Survey } from './Survey';
import { pieceOf, ThingPiece, type Cast } from './ThingPiece';
import type { Scene } from './Turn';
import { useWorld, type Happen } from './useWorld';
import type { World } from './world';

interface PlaceViewProps {
  scene: Scene;
  world: World;
  happen: Happen;
}

function PlaceView({ scene, world, happen }: PlaceViewProps): ReactElement {
  const stage = useStage();
  const { pack } = usePlay();
  const seen = new Survey(scene, stage, world);
  const latest = useLatest(seen);
  const [cast] = useState<Cast>(() => ({
    happen,
    motions: new Map(),
    carry(holder, centre) {
      const now = latest.current;
      const from = now.pointOf(holder);
      for (const guest of now.guestsOf(holder).filter((id) => !now.item(id).held))
        cast.motions
          .get(guest)
          ?.putAt(offset(now.pointOf(guest), centre.x - from.x, centre.y - from.y));
    },
  }));

  const { ground, Extras } = scene;
  const { colour, sheets } = seen.place();
  const here = seen.here();
  return (
    <View testID={`place-${world.place}`} style={StyleSheet.absoluteFill}>
      <Backdrop colour={colour} sheets={sheets} />
      {ground && (
        <Ground
          name={ground.word}
          label={pack.text(ground.word)}
          box={stage.bleed}
          onPress={(touchedGround) => happen({ touchedGround })}
        />
      )}
      {here
        .filter((id) => seen.thing(id).slots)
        .map((id) => (
          <Spot key={id} name={id} box={seen.boxOf(id)} />
        ))}
      {here.map((id) => (
        <ThingPiece key={id} {...pieceOf(seen, id)} cast={cast} />
      ))}
      {Extras && <Extras seen={seen} />}
    </View>
  );
}

/** A toy that is all world. Its things' own sounds are loaded first, unless `options` names others. */
export function sceneToy(scene: Scene, options: Partial<Toy> = {}): Toy {
  const shape = memoryOf(scene);

  function SceneView(): ReactElement {
    const memory = useMemory(shape);
    const [world, happen] = useWorld(scene, scene.forgets ? undefined : memory);
    return <PlaceView key={world.place} scene={scene} world={world} happen={happen} />;
  }

  const things = Object.values(scene.things);
  const moversFirst = [...things.filter(({ is }) => is), ...things.filter(({ is }) => !is)];
  const sounds = new Set<SoundName>(['tap', ...moversFirst.flatMap(({ sound }) => sound ?? [])]);
  return { View: SceneView, memory: shape, sounds: [...sounds], ...options };
}
