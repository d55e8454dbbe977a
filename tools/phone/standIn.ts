// A project's release bundle, compiled together with the host, and ready to run scenarios.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleOf } from './bundles';
import { hermes } from './hermes';
import { OUTCOME_MARK, type Outcome, type Platform, type Saved } from './protocol';
import type { Script } from './scenarioFiles';
import { scriptFrom } from './script';

const YOGA = path.join(require.resolve('yoga-layout/sync'), '../../../binaries/asmjs-sync-web.js');
const ENGINE_FLAGS = ['-Xmicrotask-queue', '-Xhermes-internal-test-methods'];

export interface StandIn {
  platform: Platform;
  perform(script: Script): Promise<Outcome>;
}

async function sourceOf(project: string, platform: Platform): Promise<string> {
  const { expo } = JSON.parse(await readFile(path.join(project, 'app.json'), 'utf8')) as {
    expo: object;
  };
  const host = await scriptFrom(path.join(__dirname, 'host/phone.ts'), {
    define: {
      PLATFORM: JSON.stringify(platform),
      APP_CONFIG: JSON.stringify(JSON.stringify(expo)),
    },
  });
  // The first line declares globals. The rest waits until a scenario has set the phone up.
  const [globals, ...modules] = (await readFile(bundleOf(project, platform), 'utf8')).split('\n');
  const bundle = `${globals}\nfunction runBundle() {\n${modules.join('\n')}\n}`;
  return [
    await readFile(YOGA, 'utf8'),
    `(function () {${host}})();`,
    bundle,
    'phone.runScenario();',
  ].join('\n');
}

/** Optimised as a release is, which is slow, so the last result is kept. */
async function compile(source: string, folder: string): Promise<Buffer> {
  const bytecode = path.join(folder, `${createHash('sha1').update(source).digest('hex')}.hbc`);
  if (!existsSync(bytecode)) {
    const [script, draft] = [path.join(folder, 'all.js'), path.join(folder, 'draft.hbc')];
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });
    await writeFile(script, source);
    await hermes('-O', '-g1', '-emit-binary', '-out', draft, script);
    await rename(draft, bytecode);
  }
  return readFile(bytecode);
}

export async function standIn(project: string, platform: Platform): Promise<StandIn> {
  const folder = path.join(project, 'out/hermes', platform);
  const bytecode = await compile(await sourceOf(project, platform), folder);

  async function live(script: Script, life: number, left?: Saved): Promise<Outcome> {
    const chosen = `[].concat(file.scenarios[${JSON.stringify(script.key)}])[${life}]`;
    const code = `${script.code}\nphone.perform(${chosen}, ${JSON.stringify(left)});`;
    const program = path.join(folder, `${randomUUID()}.run`);
    await writeFile(program, Buffer.concat([bytecode, Buffer.from(encodeURIComponent(code))]));
    try {
      const [logged = '', outcome = ''] = (await hermes(...ENGINE_FLAGS, '-b', program)).split(
        OUTCOME_MARK,
      );
      process.stderr.write(logged);
      return JSON.parse(outcome) as Outcome;
    } catch (error) {
      return { failure: `Hermes stopped: ${String(error)}`, saved: { storage: [], date: 0 } };
    } finally {
      await rm(program);
    }
  }

  async function perform(script: Script): Promise<Outcome> {
    let outcome = await live(script, 0);
    for (let life = 1; life < script.lives && !outcome.failure; life += 1) {
      const next = await live(script, life, outcome.saved);
      outcome = { ...next, figures: { ...outcome.figures, ...next.figures } };
    }
    return outcome;
  }

  return { platform, perform };
}
