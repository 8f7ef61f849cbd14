import { Platform } from 'react-native';

// By the next frame the element's screen shows, and focusing costs no layout of its own.
function focusSoon(element: HTMLElement): void {
  requestAnimationFrame(() => element.focus({ preventScroll: true }));
}

/**
 * Moves a browser's focus into `area`, so that a keyboard goes on and a screen reader speaks from
 * there, and returns the way to give it back. A phone's navigation does this by itself.
 */
export function lendFocus(area: unknown): (() => void) | undefined {
  if (Platform.OS !== 'web' || !(area instanceof HTMLElement)) return undefined;
  const owner = document.activeElement;
  const target = area.querySelector<HTMLElement>('[role=heading]') ?? area;
  target.tabIndex = -1;
  focusSoon(target);
  return () => owner instanceof HTMLElement && focusSoon(owner);
}
