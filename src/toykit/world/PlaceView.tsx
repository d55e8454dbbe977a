import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ground } from '@/toykit/pieces/Ground';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useDeferredStore } from '@/utils/useDeferredStore';

import { Survey } from './Survey';
import { ThingPiece } from './ThingPiece';
import type { LiveScene } from './useWorld';
import type { World } from './world';

function ExtrasView({ live: { scene, story } }: { live: LiveScene }): ReactElement | undefined {
  const seen = new Survey(scene, useStage(), useDeferredStore(story));
  return scene.Extras && <scene.Extras seen={seen} />;
}

/** The place in view, and the things in it. */
export function PlaceView({ live }: { live: LiveScene }): ReactElement {
  const { scene, world, happen } = live;
  const stage = useStage();
  const { pack } = usePlay();
  // As one text, so that it changes only when something comes or goes.
  const roll = useCallback(
    (now: World) => [now.place, ...new Survey(scene, stage, now).here()].join('\n'),
    [scene, stage],
  );
  const [place = '', ...here] = useDeferredStore(world, roll).split('\n');
  const { colour, sheets } = new Survey(scene, stage, world.getState()).place(place);
  const { ground } = scene;

  return (
    <View key={place} testID={`place-${place}`} style={StyleSheet.absoluteFill}>
      <Backdrop colour={colour} sheets={sheets} />
      {ground && (
        <Ground
          name={ground.word}
          label={pack.text(ground.word)}
          box={stage.bleed}
          onPress={(touchedGround) => happen({ touchedGround })}
        />
      )}
      {here.map((id) => (
        <ThingPiece key={id} id={id} live={live} />
      ))}
      {scene.Extras && <ExtrasView live={live} />}
    </View>
  );
}
