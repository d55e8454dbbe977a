import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarsArt } from '@/assets/art/avatars';
import { useMenuText } from '@/i18n/menus/useMenuText';
import type { Profile } from '@/rules/profile';
import { CornerHold } from '@/screens/CornerHold';
import { useApp } from '@/state/store';
import { placedAt } from '@/touch/placement';
import { Picture } from '@/ui/Picture';

import { Heading } from './Heading';
import type { Room } from './shelfLayout';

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
        <View style={placedAt(room.avatar)}>
          <Picture art={art} width={room.avatar.width} />
        </View>
      )}
      <View style={[placedAt(room.name), !room.low && styles.besideAvatar]}>
        <Heading testID="child-name" size={room.low ? 15 : 22 * room.scale} numberOfLines={1}>
          {name}
        </Heading>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ besideAvatar: { alignItems: 'flex-start' } });
