import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sounds } from '@/assets/sounds';
import { mixer } from '@/audio/mixer';
import { Grain } from '@/components/common/Grain';
import { GrownupsHold } from '@/components/screens/shared/GrownupsHold';
import { areaBelow, roomLayout } from '@/components/screens/shared/shelfLayout';
import { type ShelfItem, Shelves } from '@/components/screens/shared/Shelves';
import { usePlayLanguage } from '@/hooks/usePlayLanguage';
import { useViewport } from '@/hooks/useViewport';
import { useMenuText } from '@/i18n/menus/useMenuText';
import { useToyName } from '@/i18n/menus/useToyName';
import type { ToyId } from '@/rules/catalogue';
import { activeChild } from '@/store/appState';
import { useApp } from '@/store/store';
import type { Rect } from '@/utils/geometry';

import { EmptyShelf } from './components/EmptyShelf';
import { HoldTip } from './components/HoldTip';
import { ShelfOwner } from './components/ShelfOwner';
import { ToyCard } from './components/ToyCard';

export function ShelfScreen(): ReactElement | null {
  const t = useMenuText();
  const toyName = useToyName();
  const language = usePlayLanguage();
  const room = roomLayout(useViewport());
  const child = useApp(activeChild);
  const unlocked = useApp((state) => state.unlocked);
  const openToy = useApp((state) => state.openToy);
  const tipDue = useApp((state) => state.settings.holdTipDue);
  const [tipBox, setTipBox] = useState<Rect | null>(null);
  if (!child) return null;

  function itemFor(toyId: ToyId): ShelfItem {
    const name = toyName(toyId);
    return {
      testID: `toy-${toyId}`,
      name,
      label: unlocked ? name : t('shelf.locked', { toy: name }),
      onTouch: () =>
        openToy(toyId, (opened) => mixer.effect(opened ? sounds.tap : sounds.lock_chime)),
      draw: (box) => <ToyCard toyId={toyId} language={language} box={box} locked={!unlocked} />,
    };
  }

  const items = child.rotation.lastShownIds.map(itemFor);
  const shelves = tipDue && tipBox ? areaBelow(room.shelves, tipBox) : room.shelves;
  return (
    <View testID="screen-home" role="main" style={StyleSheet.absoluteFill}>
      <Grain />
      <ShelfOwner profile={child.profile} room={room} />
      {tipDue && <HoldTip room={room} box={tipBox} onLaidOut={setTipBox} />}
      <GrownupsHold errand="grownups" />
      {items.length > 0 ? (
        <Shelves area={shelves} items={items} />
      ) : (
        <EmptyShelf room={{ ...room, shelves }} />
      )}
    </View>
  );
}
