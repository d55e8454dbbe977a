import { recommendedToys } from './age';
import { inCatalogueOrder, type ToyId } from './catalogue';
import type { Profile, ProfileDetails } from './profile';
import { firstShelf, nextShelf, type Rotation } from './rotation';

export interface ToySelection {
  toyIds: ToyId[];
  customized: boolean;
}

/** A profile with the selection and rotation that belong to it. */
export interface Child {
  profile: Profile;
  selection: ToySelection;
  rotation: Rotation;
}

function withSelection(profile: Profile, selection: ToySelection): Child {
  return { profile, selection, rotation: firstShelf(selection.toyIds) };
}

export function withRecommendedToys(profile: Profile, now: Date): Child {
  return withSelection(profile, { toyIds: recommendedToys(profile, now), customized: false });
}

export function withToyToggled({ profile, selection }: Child, toyId: ToyId): Child {
  const toyIds = selection.toyIds.includes(toyId)
    ? selection.toyIds.filter((id) => id !== toyId)
    : inCatalogueOrder([...selection.toyIds, toyId]);
  return withSelection(profile, { toyIds, customized: true });
}

function followingAge(child: Child, now: Date): Child {
  return child.selection.customized ? child : withRecommendedToys(child.profile, now);
}

export function withDetails(child: Child, details: ProfileDetails, now: Date): Child {
  return followingAge({ ...child, profile: { ...child.profile, ...details } }, now);
}

/** Run once per opening of the app, when this child's shelf is first shown. */
export function atOpening(child: Child, now: Date): Child {
  const { profile, selection, rotation } = followingAge(child, now);
  return { profile, selection, rotation: nextShelf(selection.toyIds, rotation.cursor) };
}
