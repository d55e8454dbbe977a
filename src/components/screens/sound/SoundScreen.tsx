import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import { tilesArt } from '@/assets/art/tiles';
import { music } from '@/assets/music';
import { sounds } from '@/assets/sounds';
import type { Clip } from '@/audio/clip';
import { mixer } from '@/audio/mixer';
import { loadVoices } from '@/audio/voices';
import { Copy } from '@/components/common/Copy';
import { RowPanel } from '@/components/common/Panel';
import { Row, RowContent } from '@/components/common/Row';
import { Slider } from '@/components/common/Slider';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { colours, space } from '@/constants/theme';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

import { useSample } from './useSample';

interface VolumeProps {
  channel: 'narration' | 'effects';
  value: number;
  onChange: (value: number) => void;
  playSample: () => void;
}

function Volume({ channel, value, onChange, playSample }: VolumeProps): ReactElement {
  const t = useAdultText();
  const sample = useSample(playSample);
  return (
    <View style={styles.volume}>
      <RowContent
        art={channel === 'narration' ? iconsArt.language : iconsArt.sound}
        title={t(`sound.${channel}`)}
        detail={t(`sound.${channel}Detail`)}
      >
        <Copy kind="action" colour={colours.pine} aria-hidden style={styles.level}>
          {value}
        </Copy>
      </RowContent>
      <Slider
        testID={`volume-${channel}`}
        label={t(`sound.${channel}`)}
        value={value}
        step={5}
        onChange={(volume) => {
          onChange(volume);
          sample();
        }}
      />
    </View>
  );
}

export function SoundScreen(): ReactElement {
  const t = useAdultText();
  const { narrationVolume, effectsVolume, musicOn, quiet } = useApp((state) => state.settings);
  const { setNarrationVolume, setEffectsVolume, setMusicOn, setQuiet } = useApp.getState();
  const language = usePlayLanguage();
  const [hello, setHello] = useState<Clip>();

  useEffect(() => {
    // The slider still works if its sample cannot be loaded.
    loadVoices(language).then(
      (voices) => setHello(voices.hello),
      () => undefined,
    );
    return () => mixer.release();
  }, [language]);

  return (
    <AdultPage testID="screen-sound" title={t('sound.title')}>
      <RowPanel>
        <Row
          testID="quiet-switch"
          role="switch"
          art={tilesArt.bedtime}
          title={t('sound.quiet')}
          detail={t('sound.quietDetail')}
          checked={!!quiet}
          onPress={() => setQuiet(!quiet)}
        />
      </RowPanel>
      <RowPanel title={t('sound.levels')}>
        <Volume
          channel="narration"
          value={narrationVolume}
          onChange={setNarrationVolume}
          playSample={() => hello && mixer.speak(hello)}
        />
        <Volume
          channel="effects"
          value={effectsVolume}
          onChange={setEffectsVolume}
          playSample={() => mixer.effect(sounds.croak_2)}
        />
        <Row
          testID="music-switch"
          role="switch"
          art={tilesArt.music}
          title={t('sound.music')}
          detail={t('sound.musicDetail')}
          checked={musicOn}
          onPress={() => {
            setMusicOn(!musicOn);
            mixer.playMusic(music.room);
          }}
        />
      </RowPanel>
      <Copy kind="note">{t('sound.hint')}</Copy>
    </AdultPage>
  );
}

const styles = StyleSheet.create({
  volume: { paddingHorizontal: space.medium, paddingTop: 10 },
  level: { minWidth: 30, textAlign: 'right' },
});
