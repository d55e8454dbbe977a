import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { music } from '@/assets/music';
import { sounds } from '@/assets/sounds';
import { mixer } from '@/audio/mixer';
import { useViewport } from '@/hooks/useViewport';
import { Voice } from '@/toykit/speech/voice';
import { createPicking } from '@/toykit/stage/choosing';
import { Sparks } from '@/toykit/stage/sparks';
import { StageContext, stageFor, useStage } from '@/toykit/stage/stage';
import { PlayContext, usePlay, type Play } from '@/toykit/stage/toy';
import { useStageTarget } from '@/toykit/stage/useStageTarget';

import { Caption } from './Caption';
import { SparkLayer } from './SparkLayer';

/** No touch goes unanswered. */
function BareGround(): null {
  const { voice, sparks } = usePlay();
  const { bleed } = useStage();
  useStageTarget({
    box: () => bleed,
    ground: true,
    shared: true,
    layer: -Infinity,
    press: (finger) => {
      voice.sound('tap');
      sparks.ripple(finger);
    },
  });
  return null;
}

function useToyAudio({ toy, voice, sparks }: Play): void {
  useEffect(() => {
    // Making a dozen players can wait until the toy has been drawn.
    const timer = setTimeout(() => {
      voice.warm(toy.words ?? []);
      mixer.warm(toy.sounds.map((name) => sounds[name]));
      if (!toy.withoutMusic) mixer.playMusic(music.room);
    });
    return () => {
      clearTimeout(timer);
      voice.close();
      sparks.close();
    };
  }, [toy, voice, sparks]);
}

function useSaving({ memory }: Play): void {
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => memory?.saveNow());
    return () => {
      listener.remove();
      memory?.saveNow();
    };
  }, [memory]);
}

type ToyStageProps = Omit<Play, 'voice' | 'sparks' | 'picking'>;

/** Gives one toy its stage, voice and caption. Its props are read once, as it opens. */
export function ToyStage(opening: ToyStageProps): ReactElement {
  const viewport = useViewport();
  const stage = useMemo(() => stageFor(viewport), [viewport]);
  const [play] = useState<Play>(() => ({
    ...opening,
    voice: new Voice(mixer, opening.pack),
    sparks: new Sparks(),
    picking: createPicking(),
  }));
  const scene = useMemo(() => <play.toy.View />, [play]);
  useToyAudio(play);
  useSaving(play);

  return (
    <PlayContext value={play}>
      <StageContext value={stage}>
        <BareGround />
        <View testID="toy-stage" style={styles.scene}>
          {scene}
        </View>
        <SparkLayer />
        <Caption />
      </StageContext>
    </PlayContext>
  );
}

const styles = StyleSheet.create({
  // Its own stacking order, so that no piece covers the caption or the home button.
  scene: { ...StyleSheet.absoluteFillObject, zIndex: 0, overflow: 'hidden' },
});
