export type TabParams = {
  Map: undefined;
  Routes: undefined;
  Sources: undefined;
  Audio: undefined;
  Saved: undefined;
};

export type StackParams = {
  Tabs: { screen: keyof TabParams } | undefined;
  Window: { windowId: string };
  Ar: { windowId: string };
  Navigate: { windowId: string };
  Subject: { subjectId: string };
  WindowSources: { windowId: string };
  Source: { sourceId: string };
  Track: { trackId: string };
  AddToRoute: { windowId: string };
  /** Without `routeId` the route is new, and `windowId` is its first stop. */
  RouteEditor: { routeId?: string; windowId?: string } | undefined;
  RouteRun: undefined;
  Settings: undefined;
  NotFound: undefined;
};
