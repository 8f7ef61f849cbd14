import { z } from 'zod';
import { nextArrivalTime } from '../../src/core/arrival';
import type { LatLng } from '../../src/core/geo';
import { numberBetween, numberText, readTable } from './table';

const RUN_ON_MS = 10_000;

export const latLngTexts = z.object({ lat: numberBetween(-90, 90), lng: numberBetween(-180, 180) });

const fixRow = latLngTexts.extend({ t: numberText, accuracy_m: numberText.optional() });

/** Runs recorded fixes through the app's arrival rule. The time is on the recording's clock. */
export function replayWalk(file: string, target: LatLng): string {
  let nowMs = -Infinity;
  let dueAtMs: number | undefined;
  for (const { t, lat, lng, accuracy_m: accuracyM = null } of readTable(file, fixRow)) {
    const takenAtMs = Math.round(t * 1000);
    // A row that steps back in time is a fix that was delivered late.
    nowMs = Math.max(nowMs, takenAtMs);
    if (dueAtMs !== undefined && dueAtMs <= nowMs) break;
    dueAtMs = nextArrivalTime(dueAtMs, { lat, lng, accuracyM, takenAtMs }, target, nowMs);
  }
  if (dueAtMs === undefined || dueAtMs > nowMs + RUN_ON_MS) return 'not arrived';
  return `arrived ${dueAtMs / 1000}`;
}
