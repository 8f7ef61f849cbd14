import { useRunStore } from './runStore';

export async function loadRoutes(): Promise<void> {
  await useRunStore.load();
}
