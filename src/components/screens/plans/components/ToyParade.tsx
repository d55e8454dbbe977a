import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Panel } from '@/components/common/Panel';
import { Picture } from '@/components/common/Picture';
import { toyPicture } from '@/components/screens/shared/toyLooks';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { TOY_IDS } from '@/rules/catalogue';
import { LANGUAGES } from '@/rules/language';

const PICTURE = 38;

/** What a plan opens: every toy, and the languages they speak. */
export function ToyParade(): ReactElement {
  const t = useAdultText();
  const playLanguage = usePlayLanguage();
  return (
    <Panel testID="plans-contents">
      <View aria-hidden style={styles.toys}>
        {TOY_IDS.map((id) => (
          <View key={id} style={styles.toy}>
            <Picture art={toyPicture(id, playLanguage)} width={PICTURE} height={PICTURE} />
          </View>
        ))}
      </View>
      <Copy kind="strong">
        {t('plans.pitch', { toys: TOY_IDS.length, languages: LANGUAGES.length })}
      </Copy>
      <Copy kind="note">{t('plans.languages')}</Copy>
    </Panel>
  );
}

const styles = StyleSheet.create({
  toys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 2 },
  // Seven to a row.
  toy: { width: '14.2%', alignItems: 'center' },
});
