import {
  expectWholePack,
  launchPackStore,
  storedFolders,
  withPackServer,
} from '../support/packApp';
import { smallPack } from '../support/smallPack';

const server = withPackServer();

test('the first run downloads, checks and opens the pack', async () => {
  const pack = smallPack({ pictureBytes: 1_500_000 });
  server.host.publish(pack);
  const app = await launchPackStore();
  expect(app.state().tour).toBeUndefined();
  await app.installFirstPack();
  expect(app.state().install).toMatchObject({ percent: 100 });
  await expectWholePack(app, pack);
  expect(storedFolders()).toEqual(['pack-1']);
  await expectWholePack(await launchPackStore(), pack);
});

test('download task', async () => {
  server.host.publish(smallPack());
  const { File, Paths } = require('expo-file-system');
  const f = await File.createDownloadTask(
    server.host.manifestUrl,
    new File(Paths.document, 'a/b.part'),
  ).downloadAsync();
  f.rename('c.json');
  expect((await f.json()).version).toBe(1);
});
