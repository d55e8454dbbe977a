import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { shellArt } from '@/assets/art/shell';

/** Paper texture over whatever lies behind it. It fills its parent. */
export function Grain(): ReactElement {
  return (
    <Image source={shellArt.grain.source} resizeMode="repeat" aria-hidden style={styles.grain} />
  );
}

const styles = StyleSheet.create({
  grain: { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%', opacity: 0.8 },
});
