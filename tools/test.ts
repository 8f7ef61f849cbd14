import { readdirSync } from 'node:fs';
import { findBrowser } from './browser/launch';
import { exportPhoneBundles, publishSample, run } from './run';

const toolTests = readdirSync('__tests__/tools', { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.test.ts'))
  .map(file => `__tests__/tools/${file}`);

run('npm run -s lint');
run('tsc');
publishSample();
run(`node --import tsx --test --test-reporter=spec ${toolTests.join(' ')}`);
run('jest');

// The phone bundles catch imports that only the web accepts. Hermes has no compiler for Linux on Arm.
exportPhoneBundles({ bytecode: false });

if (findBrowser()) {
  run('tsx tools/buildWeb.ts');
  run('playwright test');
} else {
  console.error(
    '\nLEFT OUT: all browser tests (e2e/). Install Chrome or Chromium, or set CHROME_PATH.',
  );
  if (process.env.CI) process.exit(1);
}
