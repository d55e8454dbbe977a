// Runs every check, two at a time. Each prints when it ends, and a failure stops the next round.
import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { installedBrowser } from '../e2e/support/browser';

import { sideBySide } from './sideBySide';

interface Stage {
  command: string;
  /** It takes only the processor time that the stage beside it leaves. */
  yields?: boolean;
}

const script = (name: string): Stage => ({ command: `npm run --silent ${name}` });

const ROUNDS: Stage[][] = [
  [
    // This writes the route types that tsc checks against.
    { command: 'expo customize tsconfig.json' },
    ...(installedBrowser() ? [] : [{ command: 'playwright install chromium' }]),
  ],
  ['export:phones', 'lint', 'typecheck', 'test:unit', 'export:web', 'check:config'].map(script),
  // The browser often waits in real time, and the stand-in phone never does.
  [script('test:browser'), { ...script('test:phones'), yields: true }],
];

async function passes({ command, yields }: Stage): Promise<boolean> {
  const began = Date.now();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const child = spawn(command, { shell: true, env, stdio: ['ignore', 'pipe', 'pipe'] });
  console.log(`Started ${command}`);
  if (yields && child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const code = await new Promise((done) => child.on('close', done));
  const seconds = Math.round((Date.now() - began) / 1000);
  console.log(`\n> ${command} ${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s`);
  process.stdout.write(Buffer.concat(output));
  return code === 0;
}

async function main(): Promise<void> {
  for (const stages of ROUNDS) {
    const passed = await sideBySide(stages, passes);
    const failed = stages.filter((_, index) => !passed[index]).map(({ command }) => command);
    if (failed.length === 0) continue;
    console.error(`\nFailed: ${failed.join(', ')}`);
    process.exitCode = 1;
    return;
  }
}

void main();
