import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ground } from '@/toykit/pieces/Ground';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';
import { useDeferredStore } from '@/utils/useDeferredStore';

import { Survey } from './Survey';
import { ThingPiece } from './ThingPiece';
import type { LiveScene } from './useWorld';
import type { Items, World } from './world';

const placeOf = ({ place }: World): string => place;
const itemsOf = ({ items }: World): Items => items;

const ExtrasView = memo(function ExtrasView({
  live: { scene, story },
}: {
  live: LiveScene;
}): ReactElement | undefined {
  const seen = new Survey(scene, useStage(), useDeferredStore(story));
  return scene.Extras && <scene.Extras seen={seen} />;
});

/** The place in view, and the things in it. */
export function PlaceView({ live }: { live: LiveScene }): ReactElement {
  const { scene, world, happen } = live;
  const stage = useStage();
  const { pack } = usePlay();
  const place = useDeferredStore(world, placeOf);
  const items = useDeferredStore(world, itemsOf);
  const seen = new Survey(scene, stage, { ...world.getState(), place, items });
  const { colour, sheets } = seen.place();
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
      {seen.here().map((id) => (
        <ThingPiece key={id} id={id} live={live} seen={seen} />
      ))}
      {scene.Extras && <ExtrasView live={live} />}
    </View>
  );
}
