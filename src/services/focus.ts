import { Platform } from 'react-native';

/**
 * Moves a browser's focus into `area`, so that a keyboard goes on and a screen reader speaks from
 * there, and returns the way to give it back. A phone's navigation does this by itself.
 */
export function lendFocus(area: unknown): (() => void) | undefined {
  if (Platform.OS !== 'web' || !(area instanceof HTMLElement)) return undefined;
  const owner = document.activeElement;
  const target = area.querySelector<HTMLElement>('[role=heading]') ?? area;
  target.tabIndex = -1;
  target.focus({ preventScroll: true });
  return () => {
    // The owner's screen shows again only after this commit.
    if (owner instanceof HTMLElement) setTimeout(() => owner.focus({ preventScroll: true }));
  };
}
