import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { wordsArt } from '@/assets/art/words';
import { Picture } from '@/components/common/Picture';
import { colours } from '@/constants/theme';
import type { Tile } from '@/i18n/spellings/spelling';
import { useStage } from '@/toykit/stage/stage';

import { TILE_TALLNESS, type Row } from './layout';
import { Lettering } from './Lettering';

export const SLIDE_MS = 420;

const PALE_INK = '#A9A595';
const STEP_MS = 260;
const STEP = { '50%': { transform: [{ translateY: -7 }, { rotate: '14deg' }] } };
const STEPPING = {
  animationName: STEP,
  animationDuration: STEP_MS,
  animationIterationCount: 'infinite',
} as const;

interface TileCreatureProps {
  tile: Tile;
  row: Row;
  /** How wide its paper is. It narrows as the word closes up. */
  width: number;
  stepping: boolean;
  happy: boolean;
}

/** A tile with eyes and feet. A silent one is pale, and sleeps. */
export function TileCreature({
  tile,
  row,
  width,
  stepping,
  happy,
}: TileCreatureProps): ReactElement {
  const full = row.tileWidth * useStage().unit;
  const steps = !useReducedMotion() && stepping;
  const eyes = !tile.sound ? 'asleep' : happy ? 'happy' : 'open';
  // The drawing has a margin for its shadow, which joined tiles overlap.
  const narrowing = Math.min(1, (width / row.tileWidth) * 1.1);

  return (
    <View style={[styles.centred, { width: full, height: full * TILE_TALLNESS }]}>
      <View style={[styles.feet, { bottom: -full * 0.13 }]}>
        {[0, 1].map((foot) => (
          <Animated.View
            key={foot}
            style={steps && { ...STEPPING, animationDelay: (-foot * STEP_MS) / 2 }}
          >
            <Picture art={wordsArt.foot} width={full * 0.3} />
          </Animated.View>
        ))}
      </View>
      <Animated.View
        style={{
          position: 'absolute',
          transform: [{ scaleX: narrowing }],
          transitionProperty: 'transform',
          transitionDuration: SLIDE_MS,
          transitionTimingFunction: 'ease-out',
        }}
      >
        <Picture art={wordsArt[`tile_${tile.sound ? tile.kind : 'silent'}`]} width={full} />
      </Animated.View>
      {(['open', 'happy', 'asleep'] as const).map((look) => (
        // All three stay mounted, so that a change of look never waits for a picture to load.
        <View key={look} style={[styles.eyes, { top: -full * 0.12, opacity: +(look === eyes) }]}>
          <Picture art={wordsArt[`eyes_${look}`]} width={full * 0.58} />
        </View>
      ))}
      <Lettering tile={tile} size={row.fontSize} colour={tile.sound ? colours.ink : PALE_INK} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  feet: { position: 'absolute', flexDirection: 'row' },
  eyes: { position: 'absolute' },
});
