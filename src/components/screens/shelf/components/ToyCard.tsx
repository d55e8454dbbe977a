import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { Picture } from '@/components/common/Picture';
import { Sheet } from '@/components/screens/shared/Sheet';
import { toyBacking, toyPicture } from '@/components/screens/shared/toyLooks';
import type { ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';

interface ToyCardProps {
  toyId: ToyId;
  language: Language;
  height: number;
  locked: boolean;
}

/** A toy's picture on its coloured card, filling its parent. */
export function ToyCard({ toyId, language, height, locked }: ToyCardProps): ReactElement {
  return (
    <>
      <Sheet art={toyBacking(toyId)} style={StyleSheet.absoluteFill} />
      <View style={locked && styles.veiled}>
        <Picture art={toyPicture(toyId, language)} width={height * 0.82} />
      </View>
      {locked && (
        <View testID={`lock-${toyId}`} style={styles.lock}>
          <Picture art={shellArt.lock} width={height * 0.3} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  veiled: { opacity: 0.6 },
  lock: { position: 'absolute', right: '4%', bottom: '5%' },
});
