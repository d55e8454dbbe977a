import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shellArt } from '@/assets/art/shell';
import { Picture } from '@/components/common/Picture';
import { Heading } from '@/components/screens/shared/Heading';
import type { Room } from '@/components/screens/shared/shelfLayout';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { placedAt } from '@/utils/placement';

export function EmptyShelf({ room: { shelves, scale } }: { room: Room }): ReactElement {
  const t = useMenuText();
  return (
    <View testID="empty-shelf" style={[placedAt(shelves), styles.panel]}>
      <Picture
        art={shellArt.empty_shelf}
        width={Math.min(shelves.width * 0.85, shelves.height * 0.8, 480)}
      />
      <Heading size={22 * scale}>{t('shelf.empty')}</Heading>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 16, paddingHorizontal: 24, paddingBottom: 32 } });
