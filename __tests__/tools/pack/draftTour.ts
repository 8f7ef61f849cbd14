import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { describeProblems } from '../../../tools/pack/problems';
import { publishTour } from '../../../tools/pack/publishTour';
import { secondTourTables, toCsv, writeSecondTour } from '../../support/secondTour';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'pack-test-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));
const original = path.join(scratch, 'original');
let written;

/** A copy of the second tour for one test to change and publish. */
export async function draftTour() {
  await (written ??= writeSecondTour(original));
  const home = fs.mkdtempSync(path.join(scratch, 'case-'));
  const folder = path.join(home, 'tour');
  const out = path.join(home, 'out');
  fs.cpSync(original, folder, { recursive: true });
  const tables = secondTourTables();

  const write = (name, data) => {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), data);
  };
  const run = options =>
    publishTour({ folder, out, cacheFolder: path.join(home, 'cache'), ...options });

  return {
    home,
    folder,
    out,
    tables,
    write,
    /** Changes a row, or adds it as a copy of the first. */
    edit(table, index, cells) {
      const rows = (tables[table] ??= []);
      rows[index] = { ...(rows[index] ?? rows[0]), ...cells };
      write(`${table}.csv`, toCsv(rows));
    },
    async publish(options = {}) {
      const result = await run(options);
      assert.deepEqual(result.ok ? [] : describeProblems(result.error), []);
      return result.value;
    },
    /** Asserts that publishing fails with just these lines, in this order. */
    async refuses(...patterns) {
      const result = await run({});
      const lines = result.ok ? [] : describeProblems(result.error);
      assert.equal(lines.length, patterns.length, lines.join('\n'));
      patterns.forEach((pattern, index) => assert.match(lines[index], pattern));
    },
    unzip({ manifest }) {
      const files = unzipSync(fs.readFileSync(path.join(out, manifest.url)));
      return new Map(Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes)]));
    },
  };
}

/** Every file below a folder, with its content. */
export const snapshot = folder =>
  Object.fromEntries(
    fs
      .readdirSync(folder, { recursive: true })
      .filter(name => fs.statSync(path.join(folder, name)).isFile())
      .map(name => [name, fs.readFileSync(path.join(folder, name), 'base64')]),
  );
