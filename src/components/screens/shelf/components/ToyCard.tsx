import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { Picture } from '@/components/common/Picture';
import { Sheet } from '@/components/screens/shared/Sheet';
import { TOY_LOOKS } from '@/components/screens/shared/toyLooks';
import type { ToyId } from '@/rules/catalogue';

interface ToyCardProps {
  toyId: ToyId;
  height: number;
  locked: boolean;
}

/** A toy's picture on its coloured card, filling its parent. */
export function ToyCard({ toyId, height, locked }: ToyCardProps): ReactElement {
  const { picture, card } = TOY_LOOKS[toyId];
  return (
    <>
      <Sheet art={card} style={StyleSheet.absoluteFill} />
      <View style={locked && styles.veiled}>
        <Picture art={picture} width={height * 0.82} />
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
