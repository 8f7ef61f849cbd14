import fc from 'fast-check';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { Refusal } from '../../../src/core/pack/failure';
import { readZipDirectory } from '../../../src/core/pack/zipDirectory';
import { readZipEntry } from '../../../src/core/pack/zipEntry';

const bytesOf = text => new Uint8Array(Buffer.from(text));
const zipOf = (entries, level = 6) => Buffer.from(zipSync(entries, { level, mtime: '2020-01-02' }));
const recordsAt = zip => zip.readUInt32LE(zip.length - 6);

async function unzip(zip) {
  const source = {
    size: zip.length,
    async read(offset, length) {
      if (offset < 0 || offset + length > zip.length) throw new Error('Read outside the zip');
      return new Uint8Array(zip.subarray(offset, offset + length));
    },
  };
  const entries = {};
  for (const entry of await readZipDirectory(source)) {
    entries[entry.path] = await readZipEntry(source, entry);
  }
  return entries;
}

const anyEntries = fc.dictionary(
  fc.stringMatching(/^[a-zä]{1,5}(\/[a-z ]{1,5})?\.bin$/),
  fc.uint8Array({ maxLength: 300 }),
  { noNullPrototype: true, maxKeys: 5 },
);

test('what is zipped comes out again, stored or deflated', async () => {
  await fc.assert(
    fc.asyncProperty(anyEntries, fc.constantFrom(0, 6), async (entries, level) => {
      expect(await unzip(zipOf(entries, level))).toEqual(entries);
    }),
  );
});

test('a damaged zip is read or refused, and never throws anything else', async () => {
  const whole = zipOf({
    'a.txt': bytesOf('a'.repeat(99)),
    'b/c.txt': [bytesOf('c'), { level: 0 }],
  });
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 4 });
  const cut = fc.oneof(fc.constant(whole.length), fc.nat(whole.length));
  await fc.assert(
    fc.asyncProperty(damage, cut, async (changes, length) => {
      const zip = Buffer.from(whole);
      for (const [at, byte] of changes) zip[at] = byte;
      return unzip(zip.subarray(0, length)).then(
        () => true,
        error => error instanceof Refusal,
      );
    }),
    { numRuns: 2000 },
  );
});

describe('zips of other tools', () => {
  const entries = { 'a/b.txt': bytesOf('hello') };

  test('with sizes after the data, as streaming tools write them', async () => {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const file = new ZipDeflate('a/b.txt');
    zip.add(file);
    file.push(entries['a/b.txt'], true);
    zip.end();
    expect(await unzip(Buffer.concat(chunks))).toEqual(entries);
  });

  test.each(['a\\b.txt', './a/b.txt'])('with the name %s', async name => {
    expect(await unzip(zipOf({ './': new Uint8Array(0), [name]: bytesOf('hello') }))).toEqual(
      entries,
    );
  });

  test('with a comment', async () => {
    const comment = Buffer.from(`PK\x05\x06${'x'.repeat(40)}`);
    const zip = zipOf(entries);
    zip.writeUInt16LE(comment.length, zip.length - 2);
    expect(await unzip(Buffer.concat([zip, comment]))).toEqual(entries);
  });

  test('with Zip64 fields', async () => {
    const sizes = Buffer.alloc(16);
    [0, 8].forEach(at => sizes.writeUInt32LE(5, at));
    const zip = zipOf({ 'a/b.txt': [bytesOf('hello'), { extra: { 99: sizes } }] }, 0);
    const [start, end] = [recordsAt(zip), zip.length - 22];
    zip.writeUInt16LE(1, start + 46 + 'a/b.txt'.length); // fflate does not write this id itself.
    zip.fill(0xff, start + 20, start + 28).fill(0xff, end + 8, end + 20);
    const end64 = Buffer.alloc(56 + 20);
    end64.write('PK\x06\x06');
    end64.writeUInt32LE(end - start, 40);
    end64.writeUInt32LE(start, 48);
    end64.write('PK\x06\x07', 56);
    expect(await unzip(Buffer.concat([zip.subarray(0, end), end64, zip.subarray(end)]))).toEqual(
      entries,
    );
  });
});

describe('refuses', () => {
  const RECORD_LENGTH = 46 + 5;
  const numbered = count =>
    Object.fromEntries(
      Array.from({ length: count }, (_, n) => [`${10_000 + n}`, new Uint8Array(0)]),
    );
  const withField = (zip, field, value, records = 1) => {
    for (let n = 0; n < records; n++)
      zip.writeUInt32LE(value, recordsAt(zip) + n * RECORD_LENGTH + field);
    return zip;
  };
  const [FLAGS, METHOD, SIZE, OFFSET] = [8, 10, 24, 42];

  test.each([
    ['a file over 50 MB', 'tooLarge', () => withField(zipOf(numbered(1)), SIZE, 50_000_001)],
    [
      'files of over 1 GB together',
      'tooLarge',
      () => withField(zipOf(numbered(21)), SIZE, 5e7, 21),
    ],
    ['over 20,000 files', 'tooLarge', () => zipOf(numbered(20_001), 0)],
    [
      'a file that unpacks to more than it says',
      'damaged',
      () => withField(zipOf({ bomb: new Uint8Array(2e7) }), SIZE, 99),
    ],
    [
      'a file that unpacks to less than it says',
      'damaged',
      () => withField(zipOf(numbered(1)), SIZE, 99),
    ],
    ['files that share their bytes', 'damaged', () => withField(zipOf(numbered(2)), OFFSET, 0, 2)],
    ['an encrypted file', 'damaged', () => withField(zipOf(numbered(1)), FLAGS, 1)],
    ['an unknown compression', 'damaged', () => withField(zipOf(numbered(1)), METHOD, 12)],
    ['a way out with backslashes', 'damaged', () => zipOf({ '..\\x': bytesOf('x') })],
  ])('%s', async (_name, reason, make) => {
    await expect(unzip(make())).rejects.toMatchObject({ reason });
  });
});
