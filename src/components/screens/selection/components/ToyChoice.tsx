import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Row } from '@/components/common/Row';
import { toyPicture } from '@/components/screens/shared/toyLooks';
import { faces } from '@/constants/faces';
import { radius, space, tints } from '@/constants/theme';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useToyGuide } from '@/i18n/menus/useToyGuide';
import { useToyName } from '@/i18n/menus/useToyName';
import type { ToyId } from '@/rules/catalogue';

interface ToyChoiceProps {
  id: ToyId;
  recommended: boolean;
  chosen: boolean;
  onToggle: () => void;
}

/** A toy's switch. Its guide lies outside the switch, so a finger that rests there changes nothing. */
export function ToyChoice({ id, recommended, chosen, onToggle }: ToyChoiceProps): ReactElement {
  const t = useAdultText();
  const { line, idea } = useToyGuide()(id);
  const badge = { text: t('selection.recommended'), testID: `recommended-${id}` };
  return (
    <View>
      <Row
        testID={`select-${id}`}
        role="switch"
        art={toyPicture(id, usePlayLanguage())}
        title={useToyName()(id)}
        badge={recommended ? badge : undefined}
        checked={chosen}
        onPress={onToggle}
      />
      <View testID={`about-${id}`} style={styles.guide}>
        <Copy kind="note">{line}</Copy>
        <View style={styles.idea}>
          <Copy kind="note" colour={tints.amber}>
            <Text style={faces.strong}>{t('selection.together')}</Text> {idea}
          </Copy>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: 6, marginTop: -6, paddingHorizontal: space.medium, paddingBottom: space.medium },
  idea: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.row - 4,
    backgroundColor: tints.amberWash,
  },
});
