import { inCatalogueOrder } from '@/rules/catalogue';
import { type Child, withRecommendedToys } from '@/rules/child';
import { AVATAR_IDS, nameProblem, type Profile } from '@/rules/profile';
import { firstShelf, SHELF_SIZE } from '@/rules/rotation';
import {
  differs,
  fields,
  flag,
  instant,
  listOf,
  optional,
  type Shape,
  text,
  whole,
} from '@/rules/shape';

import type { Keepsake } from './appState';
import type { Vault } from './vault';

/** Toys and avatars are stored as any text, since a release may add or drop one. */
interface StoredChild {
  profile: Omit<Profile, 'avatarId'> & { avatarId: string };
  selection: { toyIds: string[]; customized: boolean; formerToyIds?: string[] };
  rotation: { lastShownIds: string[]; cursor: number };
}

const CHILD_KEY = /^toyroom\/profile\/[^.]+$/;
const childKey = (profileId: string): string => `toyroom/profile/${profileId}`;
const keepsakePrefix = (profileId: string): string => `toyroom/keepsake/${profileId}/`;

function profileShape(key: string): Shape<StoredChild['profile']> {
  return fields({
    id: (id): id is string => text(id) && childKey(id) === key,
    name: (name): name is string => text(name) && nameProblem(name) === null,
    birthYear: whole(1, 9999),
    birthMonth: whole(1, 12),
    avatarId: text,
    createdAt: instant,
  });
}

const selectionShape = fields<StoredChild['selection']>({
  toyIds: listOf(text),
  customized: flag,
  formerToyIds: optional(listOf(text)),
});

const rotationShape = fields<StoredChild['rotation']>({
  lastShownIds: listOf(text),
  cursor: whole(0),
});

function knownProfile(profile: StoredChild['profile']): Profile {
  return { ...profile, avatarId: AVATAR_IDS.find((id) => id === profile.avatarId) ?? 'avatar_0' };
}

function knownChild({ profile, selection, rotation }: StoredChild): Child {
  const shown = [...new Set(rotation.lastShownIds)].flatMap((id) => inCatalogueOrder([id]));
  return {
    profile: knownProfile(profile),
    selection: {
      toyIds: inCatalogueOrder(selection.toyIds),
      customized: selection.customized,
      formerToyIds: selection.formerToyIds && inCatalogueOrder(selection.formerToyIds),
    },
    rotation: { lastShownIds: shown.slice(0, SHELF_SIZE), cursor: rotation.cursor },
  };
}

/** A child whose profile is whole is kept, whatever became of their shelf. */
function mendedChild(key: string, data: unknown): StoredChild | null {
  const { profile, selection } = Object(data);
  if (!profileShape(key)(profile)) return null;
  if (!selectionShape(selection)) return withRecommendedToys(knownProfile(profile), new Date());
  return { profile, selection, rotation: firstShelf(inCatalogueOrder(selection.toyIds)) };
}

export function inOrderOfCreation(children: Child[]): Child[] {
  const created = ({ profile }: Child): number => Date.parse(profile.createdAt);
  return [...children].sort((a, b) => created(a) - created(b));
}

/** The stored children who are not among `held`, and whether a failed read may hide more. */
export async function readChildren(
  vault: Vault,
  held: Child[],
): Promise<{ value: Child[]; unread: boolean }> {
  const heldKeys = held.map(({ profile }) => childKey(profile.id));
  const listing = await vault.keys();
  const keys = (listing.data ?? []).filter((key) => CHILD_KEY.test(key) && !heldKeys.includes(key));
  const readings = await Promise.all(
    keys.map((key) =>
      vault.read(
        key,
        fields({ profile: profileShape(key), selection: selectionShape, rotation: rotationShape }),
        (data) => mendedChild(key, data),
      ),
    ),
  );
  return {
    value: inOrderOfCreation(readings.flatMap(({ data }) => (data ? [knownChild(data)] : []))),
    unread: [listing, ...readings].some(({ fault }) => fault === 'unread'),
  };
}

export function saveChildren(vault: Vault, next: Child[], previous: Child[]): void {
  const former = new Map(previous.map((child) => [child.profile.id, child]));
  for (const child of next) {
    const { id } = child.profile;
    if (differs(child, former.get(id))) vault.write(childKey(id), child);
    former.delete(id);
  }
  for (const deletedId of former.keys())
    vault.erase(childKey(deletedId), keepsakePrefix(deletedId));
}

/** `isKept` says whether the child still has a profile. */
export function openKeepsake(
  vault: Vault,
  owner: { profileId: string; isKept: () => boolean },
  name: string,
): Keepsake {
  const key = keepsakePrefix(owner.profileId) + name;
  let loading: Promise<unknown> | null = null;
  // A play that began without its keepsake would save an empty room over a full one.
  let beganWithout = false;

  function save(keepsake: string): void {
    if (loading) void loading.then(() => save(keepsake));
    else if (!beganWithout && owner.isKept()) vault.write(key, keepsake);
  }

  function load(): Promise<string | null> {
    const loaded = vault.read(key, text).then(({ data, fault }) => {
      beganWithout ||= fault !== undefined;
      loading = null;
      return data;
    });
    loading = loaded;
    return loaded;
  }

  return { load, save };
}
