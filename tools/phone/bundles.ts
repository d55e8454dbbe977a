// The release bundles, exported again only when a source has changed.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Platform } from './protocol';

export const ROOT = path.resolve(__dirname, '../..');

const OUTPUT = 'out/phones';
const SOURCES = ['src', 'app', 'assets', 'app.json', 'package.json', 'metro.config.js'];

function changedAt(file: string): number {
  const stats = statSync(file, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(file) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside.map((name) => changedAt(path.join(file, name))));
}

/** The path of a project's exported bundle, or an empty one. */
export function bundleOf(project: string, platform: Platform): string {
  const folder = path.join(project, OUTPUT, '_expo/static/js', platform);
  const [script] = existsSync(folder) ? readdirSync(folder).sort() : [];
  return script ? path.join(folder, script) : '';
}

export function exportIfStale(project: string, platforms: readonly Platform[]): void {
  const edited = Math.max(...SOURCES.map((source) => changedAt(path.join(project, source))));
  if (platforms.every((platform) => changedAt(bundleOf(project, platform)) > edited)) return;
  console.error(
    `Exporting ${path.relative(ROOT, project) || 'the app'} for ${platforms.join(' and ')}...`,
  );
  // A release is not minified either: Hermes compiles it.
  const flags = ['--no-bytecode', '--no-minify', '--output-dir', OUTPUT];
  const wanted = platforms.map((platform) => `--platform=${platform}`);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...wanted, ...flags], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
