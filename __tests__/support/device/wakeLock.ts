/** The screen stays on while any tag holds it. A browser may refuse. */
export const wakeLock = { tags: new Set<string>(), refuses: false };
const mockWakeLock = wakeLock;

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockWakeLock.refuses) throw new Error('Wake Lock permission request denied');
    mockWakeLock.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockWakeLock.tags.delete(tag)) throw new Error('The wake lock has not activated yet');
  },
}));

beforeEach(() => {
  Object.assign(wakeLock, { tags: new Set(), refuses: false });
});
