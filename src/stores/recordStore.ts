import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Result } from '../core/result';
import { readRecord, writeRecord, type RecordFailure } from '../services/records';
import { showToast } from './toastStore';

interface RecordStore<Value> extends UseBoundStore<StoreApi<{ value: Value }>> {
  load: () => Promise<boolean>;
  /** Saves first and shows second. On a failure it tells the user and resolves to false. */
  change: (next: (current: Value) => Value) => Promise<boolean>;
}

/** A store that mirrors one kind of user record, kept as JSON under its own key. */
export function createRecordStore<Value>(
  name: string,
  schema: z.ZodType<Value>,
  empty: Value,
): RecordStore<Value> {
  const store = create(() => ({ value: empty }));
  let queue: Promise<unknown> = Promise.resolve();

  // One step at a time, so that quick changes build on each other.
  const enqueue = (step: () => Promise<Result<Value | undefined, RecordFailure>>) => {
    const done = queue.then(step).then(result => {
      if (result.ok) store.setState({ value: result.value ?? empty });
      else showToast(`common.${result.error}`);
      return result.ok;
    });
    queue = done.catch(() => undefined);
    return done;
  };

  return Object.assign(store, {
    load: () => enqueue(() => readRecord(name, schema)),
    // Reading again keeps an unreadable record, and what another browser tab has saved.
    change: (next: (current: Value) => Value) =>
      enqueue(async () => {
        const stored = await readRecord(name, schema);
        return stored.ok ? writeRecord(name, schema, next(stored.value ?? empty)) : stored;
      }),
  });
}
