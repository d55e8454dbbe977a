// The Hermes programs that npm installs. They exist for x86-64 Linux, macOS and Windows.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const FOLDERS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const COMPUTER = `${process.platform} ${process.arch}`;
const LONGEST_RUN_MS = 900_000;

function program(library: string, ...inside: string[]): (...flags: string[]) => Promise<string> {
  return async (...flags) => {
    const home = path.dirname(require.resolve(`${library}/package.json`));
    const file = path.join(home, ...inside.slice(0, -1), FOLDERS[COMPUTER]!, inside.at(-1)!);
    const options = { maxBuffer: Infinity, timeout: LONGEST_RUN_MS };
    return (await promisify(execFile)(file, ['-w', ...flags], options)).stdout;
  };
}

/** Hermes 0.12, the last whose engine was published to run on its own. */
export const hermes = program('hermes-engine-cli', 'hermes');

/** The compiler that a release build uses. */
export const releaseCompiler = program('react-native', 'sdks', 'hermesc', 'hermesc');

/** Ends the process where Hermes cannot run: quietly on a developer's computer, never in CI. */
export function needHermes(): void {
  if (COMPUTER in FOLDERS) return;
  console.log(`Hermes has no binary for ${COMPUTER}, so this is skipped.`);
  process.exit(process.env.CI ? 1 : 0);
}
