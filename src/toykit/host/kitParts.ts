import { Path } from 'react-native-svg';

import { Grain } from '@/components/common/Grain';
import { openMemory } from '@/toykit/memory/memory';
import { AnimatedBox } from '@/toykit/motion/AnimatedBox';
import { Idle } from '@/toykit/motion/Idle';
import { SpriteMotion } from '@/toykit/motion/SpriteMotion';
import { useMotion } from '@/toykit/motion/useMotion';
import { useMotionStyle } from '@/toykit/motion/useMotionStyle';
import { Figure } from '@/toykit/pieces/Figure';
import { Ground } from '@/toykit/pieces/Ground';
import { Handler } from '@/toykit/pieces/Handler';
import { viewFor } from '@/toykit/pieces/Moving';
import { Piece } from '@/toykit/pieces/Piece';
import { Spot } from '@/toykit/pieces/Spot';
import { Scenery } from '@/toykit/pieces/Sprite';
import { things } from '@/toykit/pieces/things';
import { Writing } from '@/toykit/pieces/Writing';
import { Voice } from '@/toykit/speech/voice';
import { Backdrop } from '@/toykit/stage/Backdrop';
import { band } from '@/toykit/stage/sheets';
import { Sparks } from '@/toykit/stage/sparks';
import { PlaceView } from '@/toykit/world/PlaceView';
import { step } from '@/toykit/world/step';
import { ThingPiece } from '@/toykit/world/ThingPiece';
import { Turn } from '@/toykit/world/Turn';
import { useWorld } from '@/toykit/world/useWorld';

import { Caption } from './Caption';
import { SparkLayer } from './SparkLayer';
import { ToyStage } from './ToyStage';

/** What nearly every toy is made of, in groups small enough to load between two frames. */
export const KIT_PARTS: (() => unknown)[] = [
  () => [ToyStage, Caption, Writing, SparkLayer, Sparks, Voice, openMemory],
  () => [Backdrop, band, Path, Grain, Ground, Spot, Scenery],
  () => [
    Piece,
    Handler,
    viewFor,
    Figure,
    AnimatedBox,
    Idle,
    useMotion,
    SpriteMotion,
    useMotionStyle,
  ],
  () => [PlaceView, ThingPiece, useWorld, step, Turn, things],
];
