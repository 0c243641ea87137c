import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../driver/appDriver';

export const VARIANTS = {
  'phone-dark': {
    viewport: VIEWPORTS.phone,
    colorScheme: 'dark',
    fontScale: 1,
  },
  'phone-light': {
    viewport: VIEWPORTS.phone,
    colorScheme: 'light',
    fontScale: 1,
  },
  'small-light': {
    viewport: VIEWPORTS.small,
    colorScheme: 'light',
    fontScale: 1,
  },
  'large-text-dark': {
    viewport: VIEWPORTS.phone,
    colorScheme: 'dark',
    fontScale: 2,
  },
  'tablet-dark': {
    viewport: VIEWPORTS.tablet,
    colorScheme: 'dark',
    fontScale: 1,
  },
  'tablet-light': {
    viewport: VIEWPORTS.tablet,
    colorScheme: 'light',
    fontScale: 1,
  },
} as const;

export type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

/** Scales all text as the phone's text size setting does; a browser has no such setting. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    const measuredElements = [
      ...document.querySelectorAll<HTMLElement>(
        '#root [dir="auto"], input, textarea',
      ),
    ].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measuredElements) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight =
        lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
