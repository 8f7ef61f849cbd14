import { wordings, type Wording } from '../core/wording';
import { useDeviceStore } from '../stores/deviceStore';
import { usePrefsStore } from '../stores/prefsStore';

export function useWording(): Wording {
  const chosen = usePrefsStore(state => state.value.language);
  const ofDevice = useDeviceStore(state => state.language);
  return wordings[chosen ?? ofDevice];
}

/** For code outside React. */
export function currentWording(): Wording {
  return wordings[usePrefsStore.getState().value.language ?? useDeviceStore.getState().language];
}
