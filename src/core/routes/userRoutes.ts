import type { RouteDraft, UserRoute } from '../model/routes';

export const MIN_STOPS = 2;

/** Saving a draft twice makes one route. */
export function withDraft(routes: UserRoute[], draft: RouteDraft, now: string): UserRoute[] {
  const saved = { ...draft, name: draft.name.trim(), updatedAt: now };
  return routes.some(route => route.id === draft.id)
    ? routes.map(route => (route.id === draft.id ? { ...route, ...saved } : route))
    : [...routes, { ...saved, createdAt: now }];
}

/** Stops that the pack lacks stay in the route: only the editor drops them. */
export function withStop(route: UserRoute, windowId: string, now: string): UserRoute {
  return route.windowIds.includes(windowId)
    ? route
    : { ...route, windowIds: [...route.windowIds, windowId], updatedAt: now };
}

export function toggleStop(windowIds: string[], windowId: string): string[] {
  return windowIds.includes(windowId)
    ? windowIds.filter(id => id !== windowId)
    : [...windowIds, windowId];
}

/** A place before the first or after the last means that end. */
export function moveStop(windowIds: string[], windowId: string, place: number): string[] {
  if (!windowIds.includes(windowId)) return windowIds;
  const moved = windowIds.filter(id => id !== windowId);
  moved.splice(Math.max(0, place), 0, windowId);
  return moved;
}
