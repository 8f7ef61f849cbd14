import { copyFileSync } from 'node:fs';
import { publishSample, run } from './run';

publishSample();
run('expo export --platform web');
// Most static hosts answer an unknown path with this page, which makes links into the app work.
copyFileSync('dist/index.html', 'dist/404.html');
