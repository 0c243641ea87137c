import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../driver/appDriver';

/** In capture order. Text scaling is not reversible, so it is last among the phone variants. */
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
  'phone-landscape-dark': {
    viewport: { width: VIEWPORTS.phone.height, height: VIEWPORTS.phone.width },
    colorScheme: 'dark',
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
  'tablet-narrow-light': {
    viewport: VIEWPORTS.narrowTablet,
    colorScheme: 'light',
    fontScale: 1,
  },
} as const;

const ANIMATION_DURATION_MS = 700;

export type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

/** Scales all text as the phone's text size setting does; a browser has no such setting. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    const measuredElements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], input, textarea',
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

export function isTabletVariant({ viewport }: Variant): boolean {
  return Math.min(viewport.width, viewport.height) > VIEWPORTS.phone.width;
}

export async function applyDisplay(
  page: Page,
  variant: Variant,
): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
}

/** Makes the open app lay out for the variant's fontScale; scaleText then sizes the text. */
export async function applyFontScale(
  page: Page,
  variant: Variant,
): Promise<void> {
  if (variant.fontScale !== 1) {
    await page.evaluate(fontScale => {
      document.body.dataset.fontScale = String(fontScale);
      visualViewport!.dispatchEvent(new Event('resize'));
    }, variant.fontScale);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}

/** Switches the open app to variant and waits for its animations. */
export async function applyVariant(
  page: Page,
  variant: Variant,
): Promise<void> {
  await applyDisplay(page, variant);
  await applyFontScale(page, variant);
  if (variant.fontScale !== 1) {
    await scaleText(page, variant.fontScale);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
