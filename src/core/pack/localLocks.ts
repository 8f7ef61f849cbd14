import type { PackLocks } from './device';

/** For storage that only this process uses. */
export function createLocalLocks(): PackLocks {
  const holds = new Set<{ folder: string }>();
  let lastJob: Promise<unknown> = Promise.resolve();
  return {
    inTurn(job) {
      const result = lastJob.then(job);
      lastJob = result.catch(() => undefined);
      return result;
    },
    async hold(folder) {
      const hold = { folder };
      holds.add(hold);
      return () => holds.delete(hold);
    },
    async unlessHeld(folder, job) {
      if (![...holds].some(hold => hold.folder === folder)) await job();
    },
  };
}
