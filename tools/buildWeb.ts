import { copyFileSync } from 'node:fs';
import { keepOnlyCurrentRelease } from './pack/output/currentRelease';
import { publishSample, run } from './run';

publishSample();
run('expo export --platform web');
// Most static hosts answer an unknown path with this page, which makes links into the app work.
copyFileSync('dist/index.html', 'dist/404.html');
// The export copies all of public/pack, which also keeps the sample's earlier releases.
void keepOnlyCurrentRelease('dist/pack');
