import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { CornerHold } from '@/components/screens/shared/CornerHold';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useViewport } from '@/hooks/useViewport';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { playAgeMonths } from '@/rules/age';
import type { ToyId } from '@/rules/catalogue';
import type { Profile } from '@/rules/profile';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';
import { ToyPlayer } from '@/toys/ToyPlayer';

import { Dusk } from './components/Dusk';
import { ToyBoundary } from './components/ToyBoundary';
import { useAudioSession } from './useAudioSession';
import { usePlayClock } from './usePlayClock';
import { useScreenAwake } from './useScreenAwake';

function Toy({ toyId, profile }: { toyId: ToyId; profile: Profile }): ReactElement {
  const language = usePlayLanguage();
  const [ageMonths] = useState(() => playAgeMonths(profile, new Date()));
  return (
    <ToyPlayer
      toyId={toyId}
      ageMonths={ageMonths}
      language={language}
      childName={profile.name}
      keepsakeFor={(name) => useApp.getState().keepsakeFor(profile.id, name)}
    />
  );
}

/** Everything that every toy needs around it. */
export function ToyScreen(): ReactElement {
  const t = useMenuText();
  const { safe, unit } = useViewport();
  const toyId = useApp((state) => state.toyId);
  const profile = useApp((state) => activeChild(state)?.profile);
  const goHome = useApp((state) => state.goHome);
  useScreenAwake();
  usePlayClock();
  useAudioSession();

  const home = {
    x: safe.x + 10 * unit,
    y: safe.y + 10 * unit,
    width: 64 * unit,
    height: 64 * unit,
  };
  return (
    <View testID="screen-toy" role="main" style={StyleSheet.absoluteFill}>
      <StatusBar hidden />
      <CornerHold
        box={home}
        art={shellArt.home}
        label={t('hold.home')}
        testID="hold-home"
        onHeld={goHome}
      />
      <View style={styles.stage}>
        <ToyBoundary onBroken={goHome}>
          {toyId && profile && <Toy toyId={toyId} profile={profile} />}
        </ToyBoundary>
      </View>
      <Dusk />
    </View>
  );
}

const styles = StyleSheet.create({
  // A layer of its own, so that no piece is lifted over the home button or the dusk.
  stage: { ...StyleSheet.absoluteFillObject, zIndex: 0, overflow: 'hidden' },
});
