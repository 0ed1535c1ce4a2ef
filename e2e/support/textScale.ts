/** Imitates a phone's system text size, which react-native-web ignores. */
import type { BrowserContext, Page } from '@playwright/test';
import type { TextProps } from 'react-native';

import { APP_URL } from './addresses';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Makes `useWindowDimensions` report the scale, so that layouts for large text appear. */
export async function reportTextScale(context: BrowserContext): Promise<void> {
  if (TEXT_SCALE === 1) return;
  await context.route(`${APP_URL}/_expo/static/js/web/index-*.js`, async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${TEXT_SCALE},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

/** Runs in the page. The caps are React props, which never reach the DOM. */
function scaleElements(scale: number): void {
  const MAX_WRAPPER_DEPTH = 5;
  function getCappedScale(element: HTMLElement): number {
    let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    let cappedScale = scale;
    for (let depth = 0; fiber && depth < MAX_WRAPPER_DEPTH; depth += 1, fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      cappedScale = Math.min(cappedScale, allowFontScaling ? (maxFontSizeMultiplier ?? scale) : 1);
    }
    return cappedScale;
  }

  const texts = Array.from(document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'))
    .filter((element) => !element.dataset.isScaled && element.ariaHidden !== 'true')
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of texts) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${fontSize * getCappedScale(element)}px`;
    element.style.lineHeight = String(lineHeight / fontSize);
  }
}

/** Enlarges the text that is on the page now. */
export async function scaleText(page: Page): Promise<void> {
  if (TEXT_SCALE !== 1) await page.evaluate(scaleElements, TEXT_SCALE);
}
