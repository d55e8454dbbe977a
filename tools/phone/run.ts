// Usage: npm run test:phones [-- [ios | android] [part of a scenario's name ...]]
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sideBySide } from '../sideBySide';

import { exportIfStale, ROOT } from './bundles';
import { needHermes } from './hermes';
import { platformsIn } from './protocol';
import { scriptsIn, type Script } from './scenarioFiles';
import { standIn } from './standIn';

const SCENARIOS = path.join(__dirname, 'scenarios');
const LINES_OF_A_FAILURE = 6;

async function scriptsNamed(parts: string[]): Promise<Script[]> {
  const files = readdirSync(SCENARIOS).map((file) => path.join(SCENARIOS, file));
  const all = (await Promise.all(files.map(scriptsIn))).flat();
  const unknown = parts.find((part) => !all.some(({ name }) => name.includes(part)));
  if (unknown) throw new Error(`No scenario's name holds "${unknown}".`);
  return all.filter(({ name }) => parts.length === 0 || parts.some((part) => name.includes(part)));
}

async function main(words: string[]): Promise<void> {
  needHermes();
  const platforms = platformsIn(words);
  const scripts = await scriptsNamed(
    words.filter((word) => !platforms.some((name) => name === word)),
  );
  exportIfStale(ROOT, platforms);
  const phones = await sideBySide(platforms, (platform) => standIn(ROOT, platform));

  const runs = scripts.flatMap((script) =>
    phones
      .filter(({ platform }) => platform === (script.only ?? platform))
      .map((phone) => ({ script, phone })),
  );
  const failures = await sideBySide(runs, async ({ script, phone }) => {
    const began = Date.now();
    const { failure } = await phone.perform(script);
    const seconds = ((Date.now() - began) / 1000).toFixed(1);
    console.log(
      `${failure ? 'FAILS' : 'holds'} ${phone.platform.padEnd(7)} ${script.name} (${seconds} s)`,
    );
    for (const line of failure?.split('\n').slice(0, LINES_OF_A_FAILURE) ?? [])
      console.log(`        ${line.slice(0, 200)}`);
    return failure;
  });
  const failed = failures.filter(Boolean).length;
  console.log(`${runs.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(process.argv.slice(2));
