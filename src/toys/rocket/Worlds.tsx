import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { effectsArt } from '@/assets/art/effects';
import { rocketArt } from '@/assets/art/rocket';
import { colours } from '@/constants/theme';
import { Piece } from '@/toykit/pieces/Piece';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { useStage } from '@/toykit/stage/stage';
import { offset } from '@/utils/geometry';

import { launchSite, moonscape, nebula, padAt, SCENE_CHANGE_MS } from './layout';
import type { World } from './voyage';

const GROUNDS = [
  { world: 'moon', colour: 'transparent', sheets: moonscape },
  { world: 'earth', colour: colours.sky, sheets: launchSite },
] as const;

/** Space, and the ground that falls away from under the rocket or rises to meet it. */
export const Worlds = memo(function Worlds({ on }: { on?: World }): ReactElement {
  const stage = useStage();
  const pad = padAt(stage);

  return (
    <>
      <Backdrop colour={colours.night} sheets={nebula} />
      <View style={styles.far}>
        {stage
          .pick([0.5], [0.25, 0.75])
          .flatMap((across) =>
            stage
              .pick([0.18, 0.5, 0.82], [0.25, 0.75])
              .map((down, row) => (
                <Scenery
                  key={`${across} ${down}`}
                  art={effectsArt.starfield}
                  at={stage.at(across, down)}
                  size={360}
                  flipped={row === 1}
                />
              )),
          )}
      </View>
      {GROUNDS.map(({ world, colour, sheets }) => (
        <Animated.View
          key={world}
          style={{
            ...StyleSheet.absoluteFillObject,
            opacity: on === world ? 1 : 0,
            transform: [{ translateY: on === world ? 0 : 260 * stage.unit }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration: SCENE_CHANGE_MS,
          }}
        >
          <Backdrop colour={colour} sheets={sheets} />
        </Animated.View>
      ))}
      <Scenery
        art={rocketArt.gantry}
        at={offset(pad, -84, -118)}
        size={74}
        layer={-2}
        opacity={on === 'earth' ? 1 : 0}
        easeMs={on ? 2 * SCENE_CHANGE_MS : 200}
      />
      {on === 'moon' && (
        <Scenery
          art={rocketArt.dome}
          at={{ x: stage.width * 0.86, y: pad.y - 72 }}
          size={96}
          layer={-2}
        />
      )}
      {on === 'earth' && (
        <>
          <Piece
            name="sun"
            word="sun"
            sound="sparkle"
            art={things.sun}
            at={stage.at(0.2, stage.pick(0.23, 0.32))}
            size={96}
            reaction="spin"
          />
          <Piece
            name="cloud"
            word="cloud"
            sound="swish"
            art={things.cloud}
            at={stage.at(stage.pick(0.82, 0.72), 0.38)}
            size={92}
            idle="float"
            reaction="swell"
          />
          <Piece
            name="tree"
            word="tree"
            sound="bird"
            art={things.tree}
            at={{ x: stage.width * 0.86, y: pad.y - 84 }}
            size={100}
            reaction="wiggle"
          />
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Its own stacking order, so that the ground covers the stars.
  far: { ...StyleSheet.absoluteFillObject, zIndex: 0 },
});
