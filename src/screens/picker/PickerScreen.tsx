import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { Heading } from '@/screens/shelf/Heading';
import { type ShelfItem, Shelves } from '@/screens/shelf/Shelves';
import { useApp } from '@/state/store';
import { inset } from '@/touch/geometry';
import { placedAt } from '@/touch/placement';
import { Grain } from '@/ui/Grain';
import { Picture } from '@/ui/Picture';
import { useViewport } from '@/ui/useViewport';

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
    draw: ({ height }) => <Picture art={avatarsArt[profile.avatarId]} width={height} />,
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
