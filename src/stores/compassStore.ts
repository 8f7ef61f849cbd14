import { create } from 'zustand';
import type { MagneticField } from '../core/model/content';
import type { Orientation } from '../services/compass/types';
import { watchCompass } from '../services/compass/watchCompass';

/** Changes with every sensor sample: select from it sparingly, or read it outside React. */
export const useCompassStore = create<{ orientation?: Orientation }>(() => ({}));

export function runCompass(field: MagneticField): () => void {
  const stop = watchCompass(field, orientation => useCompassStore.setState({ orientation }));
  return () => {
    stop();
    useCompassStore.setState({ orientation: undefined });
  };
}
