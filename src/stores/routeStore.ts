import { userRouteSchema, type RouteDraft, type UserRoute } from '../core/model/routes';
import { withDraft, withStop } from '../core/routes/userRoutes';
import { createRecordStore } from './recordStore';
import { useRunStore } from './runStore';

export const useRouteStore = createRecordStore<UserRoute[]>('routes', userRouteSchema.array(), []);

export async function loadRoutes(): Promise<void> {
  await Promise.all([useRouteStore.load(), useRunStore.load()]);
}

export function saveRoute(draft: RouteDraft): Promise<boolean> {
  return useRouteStore.change(routes => withDraft(routes, draft, new Date().toISOString()));
}

export function addStop(routeId: string, windowId: string): Promise<boolean> {
  return useRouteStore.change(routes =>
    routes.map(route =>
      route.id === routeId ? withStop(route, windowId, new Date().toISOString()) : route,
    ),
  );
}

export function deleteRoute(routeId: string): Promise<boolean> {
  return useRouteStore.change(routes => routes.filter(route => route.id !== routeId));
}
