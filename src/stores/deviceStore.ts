import { create } from 'zustand';
import type { Language } from '../core/language';
import { deviceLanguage, watchForeground } from '../services/system';

interface DeviceState {
  inForeground: boolean;
  language: Language;
}

export const useDeviceStore = create<DeviceState>(() => ({ inForeground: true, language: 'en' }));

export function watchDevice(): () => void {
  // Android keeps the app running while the user changes the device's language.
  const note = (inForeground: boolean): void =>
    useDeviceStore.setState({ inForeground, language: deviceLanguage() });
  note(true);
  return watchForeground(note);
}
