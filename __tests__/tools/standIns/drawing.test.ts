import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawScene } from '../../../tools/standIns/drawing/drawing';
import { parseDrawingRecipe } from '../../../tools/standIns/recipe';

function draw(words: string, seed = 'a') {
  const recipe = parseDrawingRecipe(`stand-in:${words}`);
  assert.ok(recipe.ok, words);
  return drawScene(recipe.value, seed);
}

/** The words that a refusal offers to a curator. */
function offeredWords(building: string) {
  const refusal = parseDrawingRecipe(`stand-in:${building} ?`);
  assert.ok(!refusal.ok);
  return refusal.error.split('use ')[1].split(', ');
}

const BUILDINGS = ['church', 'hall', 'block', 'houses'];
const DEFAULTS = ['square', 'dusk', 'view1'];
const NEEDS = { spire: 'gable', shields: 'police', candles: 'group', rebuilt: 'gable today' };

test('every word that a recipe may hold changes the drawing', () => {
  for (const building of BUILDINGS) {
    for (const word of offeredWords(building)) {
      if ([...BUILDINGS, ...DEFAULTS].includes(word)) continue;
      const base = `${building} ${NEEDS[word] ?? ''}`;
      const drawn = draw(`${base} ${word}`);
      assert.ok(drawn !== draw(base), `${building} ${word}`);
      assert.ok(!/NaN|undefined|Infinity/.test(drawn), `${building} ${word}`);
    }
  }
});

/** The roofs, gables and street fronts that cast a building's outline. */
const outlines = (svg: string) =>
  new Set(
    svg
      .match(/<g transform="[^"]*"><rect[^>]*height="60"|d="M[-\d. ]+Z"/g)
      ?.map(found => found.replace(/ fill="[^"]*"/, '')),
  );

test('today has the buildings of then, and another window has others', () => {
  for (const place of ['square church tower', 'street houses view2', 'ring hall round']) {
    const then = [...outlines(draw(`${place} night`))];
    const missingFrom = (svg: string) => {
      const present = outlines(svg);
      return then.filter(outline => !present.has(outline));
    };
    assert.ok(then.length > 20);
    assert.deepEqual(missingFrom(draw(`${place} today`)), []);
    assert.notDeepEqual(missingFrom(draw(`${place} today`, 'b')), []);
  }
});
