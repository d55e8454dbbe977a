// Runs every check in turn, and stops at the first that fails.
import { execSync } from 'node:child_process';

import { installedBrowser } from '../e2e/support/browser';

function run(command: string): void {
  console.log(`\n> ${command}`);
  execSync(command, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

if (!installedBrowser()) {
  console.log('No Chrome or Chromium is installed, so Playwright will download its own.');
  run('playwright install chromium');
}

// This writes the route types that tsc checks against.
run('expo customize tsconfig.json');
run('npm run lint');
run('npm run typecheck');
run('npm run test:unit');
run('npm run check:config');
run('npm run export:phones');
run('npm run test:phones');
run('npm run export:web');
run('npm run test:browser');
