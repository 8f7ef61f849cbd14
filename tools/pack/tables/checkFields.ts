import type * as z from 'zod';
import { quote } from '../problems';
import type { Row } from './row';

/** A row with those of its fields that are right. */
export interface Entry<Values> {
  row: Row;
  values: Partial<Values>;
}

const isBlank = (value: unknown): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).every(isBlank)
    : value === undefined || value === '';

function explain(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') return `must be ${issue.values.join(' or ')}`;
  if (issue.code === 'too_small') return `is out of range: it must be at least ${issue.minimum}`;
  if (issue.code !== 'too_big') return issue.message;
  return `is out of range: it must be ${issue.inclusive ? 'at most' : 'below'} ${issue.maximum}`;
}

/** Holds each field against the pack's own schema, so that the rules stand in one place. */
export function checkFields<Schema extends z.ZodObject>(
  row: Row,
  schema: Schema,
  fields: { [Field in keyof z.infer<Schema>]?: unknown },
): Partial<z.infer<Schema>> {
  const values: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(fields)) {
    const rule: z.ZodType = schema.shape[field];
    const parsed = rule.safeParse(value);
    if (parsed.success) values[field] = parsed.data;
    else if (isBlank(value)) {
      if (!rule.safeParse(undefined).success) row.reportEmpty(field, 'every row needs it');
    } else if (!row.isFaulty(field)) {
      const causes = new Set(parsed.error.issues.map(explain));
      row.report(field, `${quote(row.text(field))} ${[...causes].join(' and ')}`);
    }
  }
  return values as Partial<z.infer<Schema>>;
}
