import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { CornerHold } from '@/components/screens/shared/CornerHold';
import { Heading } from '@/components/screens/shared/Heading';
import { Sheet } from '@/components/screens/shared/Sheet';
import type { Room } from '@/components/screens/shared/shelfLayout';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { Profile } from '@/rules/profile';
import { useApp } from '@/store/store';
import { placedAt } from '@/utils/placement';

/** Whose shelf this is. With brothers or sisters, holding the avatar opens the picker. */
export function ShelfOwner({ profile, room }: { profile: Profile; room: Room }): ReactElement {
  const t = useMenuText();
  const shared = useApp((state) => state.children.length > 1);
  const goToStart = useApp((state) => state.goToStart);
  const { name } = profile;
  const art = avatarsArt[profile.avatarId];
  return (
    <>
      {shared ? (
        <CornerHold
          box={room.avatar}
          art={art}
          label={t('hold.profile', { name })}
          testID="hold-profile"
          onHeld={goToStart}
        />
      ) : (
        <Sheet art={art} box={room.avatar} />
      )}
      <View style={[placedAt(room.name), !room.low && styles.besideAvatar]}>
        <Heading testID="child-name" size={room.low ? 16 : 25 * room.scale} numberOfLines={1}>
          {name}
        </Heading>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ besideAvatar: { alignItems: 'flex-start' } });
