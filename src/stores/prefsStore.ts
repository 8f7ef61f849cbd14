import { prefsSchema, type Prefs } from '../core/model/records';
import { createRecordStore } from './recordStore';

export const usePrefsStore = createRecordStore<Prefs>('prefs', prefsSchema, { overlayOpacity: 50 });

export function savePrefs(changed: Partial<Prefs>): Promise<boolean> {
  return usePrefsStore.change(prefs => ({ ...prefs, ...changed }));
}
