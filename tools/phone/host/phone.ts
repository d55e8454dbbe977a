// The host's entry. It runs ahead of the app's bundle, and gives scenarios the global `phone`.
import { OUTCOME_MARK, type Life, type Outcome, type Saved } from '../protocol';

import { advance, clock, installClock } from './clock';
import { device, platform } from './device';
import { errors, hermes, installEngine, print } from './engine';
import { installExpoModules } from './expoModules';
import { emit, installFabric, nativeViews } from './fabric';
import { placedView, scrollTo } from './layout';
import { costOf } from './meter';
import { speaker } from './speaker';
import * as system from './system';
import * as touches from './touches';
import { flatten, nodes, propsOf, textIn } from './tree';
import { installTurboModules } from './turboModules';
import { installWorklets } from './worklets';

/** Hermes reports an unhandled rejection two seconds late. */
const REJECTIONS_KNOWN_MS = 2100;

const save = (): Saved => ({ storage: [...device.storage], date: Date.now() });

/** Runs one life of a scenario on what the last left, and prints the outcome. */
function perform(life: Life, left?: Saved): void {
  left?.storage.forEach((pair) => device.storage.set(...pair));
  clock.startedAt = left?.date ?? clock.startedAt;
  const outcome: Outcome = { saved: save() };
  try {
    outcome.figures = life() ?? undefined;
    // The app is killed here: what it writes later is lost to the next life.
    outcome.saved = save();
    advance(REJECTIONS_KNOWN_MS);
  } catch (error) {
    outcome.failure = (error as Error).message;
  }
  if (errors.length > 0) outcome.failure = `${outcome.failure ?? 'The app failed'}\n${errors[0]}`;
  print(OUTCOME_MARK + JSON.stringify(outcome));
}

/** Hermes takes no arguments and reads no files, so a scenario's code follows the bytecode. */
function runScenario(): void {
  const [bytes = new Uint8Array()] = hermes.getEpilogues();
  let source = '';
  for (let at = 0; at < bytes.length; at += 4096)
    source += String.fromCharCode.apply(null, Array.from(bytes.subarray(at, at + 4096)));
  Function(decodeURIComponent(source))();
}

const phone = {
  ...system,
  ...touches,
  platform,
  device,
  speaker,
  errors,
  advance,
  costOf,
  emit,
  flatten,
  nativeViews,
  nodes,
  placedView,
  propsOf,
  scrollTo,
  textIn,
  perform,
  runScenario,
};
export type Phone = typeof phone;

installEngine();
installClock();
installFabric();
installWorklets();
installTurboModules();
installExpoModules();
Object.assign(globalThis, { phone });
