import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { Grain } from '@/components/common/Grain';
import { Heading } from '@/components/screens/shared/Heading';
import { Sheet } from '@/components/screens/shared/Sheet';
import { type ShelfItem, Shelves } from '@/components/screens/shared/Shelves';
import { useViewport } from '@/hooks/useViewport';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { useApp } from '@/store/store';
import { centreOf, inset, rectAround } from '@/utils/geometry';
import { placedAt } from '@/utils/placement';

export function PickerScreen(): ReactElement {
  const t = useMenuText();
  const { safe, unit } = useViewport();
  const children = useApp((state) => state.children);
  const pickProfile = useApp((state) => state.pickProfile);
  const page = inset(safe, 6 * unit, 16 * unit);
  const title = { ...page, height: 52 * unit };
  const area = { ...page, y: page.y + title.height, height: page.height - title.height };

  const items = children.map(({ profile }, index): ShelfItem => ({
    testID: `pick-${index}`,
    name: profile.name,
    label: profile.name,
    onTouch: () => pickProfile(profile.id),
    draw: (card) => (
      <Sheet art={avatarsArt[profile.avatarId]} box={rectAround(centreOf(card), card.height)} />
    ),
  }));
  return (
    <View testID="screen-picker" role="main" style={StyleSheet.absoluteFill}>
      <Grain />
      <View style={placedAt(title)}>
        <Heading size={26 * unit} numberOfLines={1} adjustsFontSizeToFit>
          {t('picker.title')}
        </Heading>
      </View>
      <Shelves area={area} items={items} />
    </View>
  );
}
