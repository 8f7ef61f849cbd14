import './seedProperties';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Each file there fakes one edge of the device and resets it before every test.
const deviceFolder = join(__dirname, 'device');
for (const file of readdirSync(deviceFolder)) require(join(deviceFolder, file));
