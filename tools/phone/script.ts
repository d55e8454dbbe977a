// Turns our TypeScript into one script that Hermes 0.12 can run.
import { transformAsync } from '@babel/core';
import { build, type BuildOptions } from 'esbuild';

// Hermes 0.12 has no classes, and its `let` has no block scope. esbuild lowers neither.
const LOWERING = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];

export async function scriptFrom(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles = [] } = await build({
    ...options,
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2020',
  });
  const lowered = await transformAsync(outputFiles[0]!.text, {
    configFile: false,
    compact: false,
    sourceType: 'script',
    plugins: LOWERING,
  });
  return lowered!.code!;
}
