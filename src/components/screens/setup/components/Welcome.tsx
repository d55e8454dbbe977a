import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Panel } from '@/components/common/Panel';
import { Picture } from '@/components/common/Picture';
import { Points } from '@/components/common/Points';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { colours, size, space, tints } from '@/constants/theme';
import { useViewport } from '@/hooks/useViewport';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { LANGUAGES } from '@/rules/language';
import { HoldButton } from '@/touch/HoldButton';
import { TouchSurface } from '@/touch/TouchSurface';

const SETUP_HOLD_MS = 1000;

export function Welcome({ onHeld }: { onHeld: () => void }): ReactElement {
  const t = useAdultText();
  const { width, height } = useViewport();
  const label = t('setup.hold');

  const hold = (
    <View style={styles.hold}>
      <Copy kind="strong" style={styles.instruction}>
        {label}
      </Copy>
      <TouchSurface style={styles.surface}>
        <HoldButton ms={SETUP_HOLD_MS} label={label} testID="setup-hold" onHeld={onHeld}>
          <View style={styles.disc}>
            <Glyph name="forward" size={32} colour={colours.card} />
          </View>
        </HoldButton>
      </TouchSurface>
    </View>
  );

  return (
    <AdultPage testID="screen-setup" title={t('setup.welcome')} footer={hold}>
      <View style={styles.middle}>
        <View style={styles.hero}>
          <Picture art={iconsArt.welcome} width={Math.min(400, width - 48, height * 0.28)} />
          <Copy kind="figure" centred maxFontSizeMultiplier={1.5} style={styles.pitch}>
            {t('setup.pitch')}
          </Copy>
        </View>
        <Panel>
          <Points
            points={[
              t('setup.calm'),
              t('setup.together'),
              t('setup.languages', { languages: LANGUAGES.length }),
              t('setup.offline'),
              t('setup.private'),
            ]}
          />
        </Panel>
      </View>
    </AdultPage>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.gutter },
  hero: { alignItems: 'center', gap: space.small },
  pitch: { maxWidth: 310 },
  hold: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  instruction: { flex: 1 },
  surface: { width: 84, height: 84 },
  disc: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 33,
    borderWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: colours.pine,
  },
});
