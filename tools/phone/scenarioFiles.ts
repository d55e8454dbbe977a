import path from 'node:path';

import type { Platform, Scenarios } from './protocol';
import { scriptFrom } from './script';

/** One scenario, ready for Hermes. */
export interface Script {
  /** Its file and key, as in `holds/a slap on home stays in the toy`. */
  name: string;
  key: string;
  /** Sets `file` to what its file exports. */
  code: string;
  lives: number;
  only?: Platform;
}

/** A scenario file exports `scenarios`. It is read here too, so it touches no phone on loading. */
export async function scriptsIn(file: string): Promise<Script[]> {
  const code = await scriptFrom(file, { globalName: 'file' });
  const scenarios = Function(`${code}; return file.scenarios;`)() as Scenarios;
  return Object.entries(scenarios).map(([key, scenario]) => ({
    name: `${path.basename(file, '.ts')}/${key}`,
    key,
    code,
    lives: [scenario].flat().length,
    only: scenario.only,
  }));
}
