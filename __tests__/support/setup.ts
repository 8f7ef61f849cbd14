import './seedProperties';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Each file there fakes one edge of the device and resets it before every test.
const deviceFolder = join(__dirname, 'device');
for (const file of readdirSync(deviceFolder)) require(join(deviceFolder, file));

// The library's own cleanup first yields to the event loop, where a timer of the app that has come
// due would render outside `act`. It is required late, so that a test can still hook the renderer.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());
