import { type Birth, isSameBirth, recommendedToys } from './age';
import { inCatalogueOrder, type ToyId } from './catalogue';
import type { Profile, ProfileDetails } from './profile';
import { firstShelf, nextShelf, type Rotation } from './rotation';

export interface ToySelection {
  toyIds: ToyId[];
  customized: boolean;
  /** The toys before age changed them, until a grown-up has read of it. */
  formerToyIds?: ToyId[];
}

export interface ShelfNews {
  came: ToyId[];
  went: ToyId[];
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

function without(toyIds: ToyId[], others: ToyId[]): ToyId[] {
  return toyIds.filter((id) => !others.includes(id));
}

function changeBetween(before: ToyId[], after: ToyId[]): ShelfNews | null {
  const news = { came: without(after, before), went: without(before, after) };
  return news.came.length + news.went.length > 0 ? news : null;
}

/** What age has done to the shelf since a grown-up last looked, if anything. */
export function shelfNews({ selection: { formerToyIds, toyIds } }: Child): ShelfNews | null {
  return formerToyIds?.length ? changeBetween(formerToyIds, toyIds) : null;
}

export function withNewsRead(child: Child): Child {
  const { toyIds, customized, formerToyIds } = child.selection;
  return formerToyIds ? { ...child, selection: { toyIds, customized } } : child;
}

export function withDepartedToys(child: Child): Child {
  const { toyIds, formerToyIds = [] } = child.selection;
  const kept = inCatalogueOrder([...toyIds, ...formerToyIds]);
  return withSelection(child.profile, { toyIds: kept, customized: true });
}

function followingAge(child: Child, now: Date): Child {
  const { profile, selection } = child;
  const toyIds = recommendedToys(profile, now);
  if (selection.customized || !changeBetween(selection.toyIds, toyIds)) return child;
  const formerToyIds = selection.formerToyIds ?? selection.toyIds;
  return withSelection(profile, { toyIds, customized: false, formerToyIds });
}

export function withDetails(child: Child, details: ProfileDetails, now: Date): Child {
  const edited = followingAge({ ...child, profile: { ...child.profile, ...details } }, now);
  // A corrected date is the grown-up's own doing, and no news to them.
  return isSameBirth(child.profile, details) ? edited : withNewsRead(edited);
}

/** Whether a new birth date leaves hand-picked toys that differ from those for that age. */
export function deservesResetOffer(
  { profile, selection }: Child,
  birth: Birth,
  now: Date,
): boolean {
  if (!selection.customized || isSameBirth(profile, birth)) return false;
  return changeBetween(selection.toyIds, recommendedToys(birth, now)) !== null;
}

/** Run once per opening of the app, when this child's shelf is first shown. */
export function atOpening(child: Child, now: Date): Child {
  const { profile, selection, rotation } = followingAge(child, now);
  return { profile, selection, rotation: nextShelf(selection.toyIds, rotation.cursor) };
}
