import type { Page } from '@playwright/test';

export const northOf = ({ lat, lng }, metres: number) => ({ lat: lat + metres / 111_195, lng });

export const pins = (page: Page) => page.getByTestId(/^pin-/).filter({ visible: true });
