import { publishSample, run } from './run';

publishSample();
// The development server also serves `public/`, and with it the pack.
run(['expo start --go', ...process.argv.slice(2)].join(' '));
