import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { RECORD_FORMAT_VERSION, storedRecordSchema } from '../core/model/records';
import { fail, succeed, type Result } from '../core/result';

export type RecordFailure = 'readFailed' | 'newerRecord' | 'writeFailed';

const keyOf = (name: string): string => `timeWindows.${name}`;

/** An absent record is `undefined`; one that cannot be read is a failure. */
export async function readRecord<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Result<Value | undefined, RecordFailure>> {
  try {
    const text = await AsyncStorage.getItem(keyOf(name));
    if (text === null) return succeed(undefined);
    const { formatVersion, value } = storedRecordSchema.parse(JSON.parse(text));
    if (formatVersion > RECORD_FORMAT_VERSION) return fail('newerRecord');
    return succeed(schema.parse(value));
  } catch {
    return fail('readFailed');
  }
}

/** Refuses a value against the schema, which would make the whole record unreadable. */
export async function writeRecord<Value>(
  name: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<Result<Value, RecordFailure>> {
  try {
    schema.parse(value);
    await AsyncStorage.setItem(
      keyOf(name),
      JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, value }),
    );
    return succeed(value);
  } catch {
    return fail('writeFailed');
  }
}
