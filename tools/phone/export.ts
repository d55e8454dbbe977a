// Exports both release bundles, and compiles each as a release build does.
import path from 'node:path';

import { sideBySide } from '../sideBySide';

import { bundleOf, exportIfStale, ROOT } from './bundles';
import { needHermes, releaseCompiler } from './hermes';
import { PLATFORMS } from './protocol';

exportIfStale(ROOT, PLATFORMS);
needHermes();
void sideBySide(PLATFORMS, async (platform) => {
  const bytecode = path.join('out/phones', `${platform}.hbc`);
  await releaseCompiler('-O', '-emit-binary', '-out', bytecode, bundleOf(ROOT, platform));
  console.log(`Compiled ${bytecode}`);
});
