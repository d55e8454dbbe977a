// What the store offers, slice by slice. Slices reach each other only through these types.
import type { StoreApi } from 'zustand';

import type { Product, PurchaseResult } from '@/billing/BillingService';
import type { ToyId } from '@/rules/catalogue';
import type { Child } from '@/rules/child';
import type { Entitlement } from '@/rules/entitlement';
import type { GateLock, GateQuestion } from '@/rules/gate';
import type { GateObjection } from '@/rules/gateTouches';
import type { Language } from '@/rules/language';
import type { PlayTime } from '@/rules/playTime';
import type { ProfileDraft, ProfileProblem } from '@/rules/profile';
import type { Settings } from '@/rules/settings';

import type { Errand, GrownupPage, ScreenName } from './screens';
import type { StorageHealth } from './vault';

/** A text that one toy keeps for one child, such as a drawing. */
export interface Keepsake {
  load(): Promise<string | null>;
  save(text: string): void;
}

export interface LifecycleSlice extends StorageHealth {
  /** Where setup leads once the first profile is on the device, and whether storage refused it. */
  setupExit: { to: 'home' | 'plans'; refused: boolean } | null;
  /** Reads what is stored and opens the app. Later calls change nothing. */
  start(): Promise<void>;
  enterBackground(): void;
  returnToApp(): void;
  /** Call it after the first `addProfile`. Setup stays, with a warning, if that was not saved. */
  finishSetup(to: 'home' | 'plans'): Promise<void>;
  /** Goes where `finishSetup` was told to, saved or not. */
  leaveSetup(): void;
  retrySaving(): Promise<void>;
  markStorageNewsRead(): void;
  keepsakeFor(profileId: string, name: string): Keepsake;
}

export interface NavigationSlice {
  /** The one screen that may show. Routes follow it; it never follows them. Null while loading. */
  screen: ScreenName | null;
  /** The toy opened last. */
  toyId: ToyId | null;
  /** The grown-ups' screens that `back` returns through, before the shelf. */
  trail: ScreenName[];
  /** The shelf, unless setup or Rest comes first. */
  goHome(): void;
  /** Where an opening of the app starts: as `goHome`, with the picker for two or more profiles. */
  goToStart(): void;
  pickProfile(profileId: string): void;
  /** `answer` hears whether it opened: at once, unless the plan may just have renewed. */
  openToy(toyId: ToyId, answer?: (opened: boolean) => void): void;
  countPlay(seconds: number): void;
  openPage(page: GrownupPage): void;
  /** One level up from the gate or the grown-ups area. It does nothing on a child's screen. */
  back(): void;
}

export interface ProfilesSlice {
  children: Child[];
  /** Profiles whose shelf is already laid out for this opening of the app. */
  shelvedIds: string[];
  /** A child with hand-picked toys and a new birth date, who is offered the recommended set. */
  resetOfferedTo: string | null;
  /** Returns what is wrong with the draft; nothing means it was saved. */
  addProfile(draft: ProfileDraft): ProfileProblem[];
  editProfile(profileId: string, draft: ProfileDraft): ProfileProblem[];
  /** The last profile is never deleted. */
  deleteProfile(profileId: string): void;
  setActiveProfile(profileId: string): void;
  toggleToy(profileId: string, toyId: ToyId): void;
  resetSelection(profileId: string): void;
  declineReset(): void;
  /** Puts back the toys that age took off the shelf. The selection is then hand-picked. */
  keepDepartedToys(profileId: string): void;
  markShelfNewsRead(): void;
  layOutShelf(): void;
}

export interface SettingsSlice {
  settings: Settings;
  playTime: PlayTime;
  /** Null follows the device. */
  setPlayLanguage(language: Language | null): void;
  setNarrationVolume(volume: number): void;
  setEffectsVolume(volume: number): void;
  setMusicOn(on: boolean): void;
  setQuiet(quiet: boolean): void;
  /** Goes to the shelf, with the card that teaches the hold. */
  showHoldTip(): void;
  /** Leaving the shelf does this too. */
  dismissHoldTip(): void;
  setTimeLimitOn(on: boolean): void;
  setTimeLimitMinutes(minutes: number): void;
}

export interface GateSlice {
  gateLock: GateLock;
  gateQuestion: GateQuestion | null;
  /** A right answer, which passes unless poking follows it. */
  gateChoice: number | null;
  /** What went amiss in this opening. */
  gateHint: GateObjection | 'wrong' | null;
  openGate(errand: Errand): void;
  closeGate(): void;
  /** A finger has landed somewhere in the window, making `fingers` in all. */
  touchGate(fingers: number): void;
  answerGate(answer: number): 'right' | 'wrong' | 'ignored';
  /** Counts down a stored lock on the monotonic clock, wherever the app is. */
  serveGateLock(): void;
}

export interface IdleSlice {
  /** Any touch, click or key. Three minutes without one close the gate and all behind it. */
  noteUse(): void;
}

/**
 * How the last purchase or restore stands. `slow`: the store has not answered, and still may.
 * `unconfirmed`: it took the purchase, then did not give the plan. `nothing`: none to restore.
 */
export type StoreNews =
  PurchaseResult | 'waiting' | 'slow' | 'unconfirmed' | 'restored' | 'nothing' | 'unreachable';

export interface PlanSlice {
  /** The store's last answer; null if it has never been reached. */
  entitlement: Entitlement | null;
  anonymousId: string;
  /** Whether the toys open. */
  unlocked: boolean;
  products: Product[];
  plansStatus: 'loading' | 'ready' | 'unreachable';
  /** Kept until a grown-up has left a page that showed it. */
  storeNews: StoreNews | null;
  /** False if the store could not be reached. */
  checkPlan(): Promise<boolean>;
  /** For a cache that could only be read after the start. */
  takeInStoredPlan(stored: Entitlement): void;
  loadPlans(): Promise<void>;
  buy(productId: string): Promise<StoreNews>;
  restorePurchases(): Promise<StoreNews>;
  markStoreNewsRead(): void;
  /** Leaves the app, so it goes through `openGate`. False if the page could not be opened. */
  manageSubscription(): Promise<boolean>;
}

export type AppState = GateSlice &
  IdleSlice &
  LifecycleSlice &
  NavigationSlice &
  PlanSlice &
  ProfilesSlice &
  SettingsSlice;

export type AppStore = StoreApi<AppState>;

/** The chosen child, or the first if that one is gone. Undefined only before setup. */
export function activeChild({ children, settings }: AppState): Child | undefined {
  return children.find(({ profile }) => profile.id === settings.activeProfileId) ?? children[0];
}
