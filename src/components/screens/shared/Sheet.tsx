import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Bitmap } from '@/components/common/Bitmap';
import type { Art } from '@/components/common/Picture';

/** A plain piece of paper, stretched to whatever shape it is given. */
export function Sheet({ art, style }: { art: Art; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={style}>
      <Bitmap source={art.source} width="100%" height="100%" fit="fill" />
    </View>
  );
}
