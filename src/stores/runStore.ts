import { routeRunSchema, type RouteRun } from '../core/model/routes';
import { createRecordStore } from './recordStore';

export const useRunStore = createRecordStore<RouteRun | null>(
  'run',
  routeRunSchema.nullable(),
  null,
);

export function clearRun(): Promise<boolean> {
  return useRunStore.change(() => null);
}
