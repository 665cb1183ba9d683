// Renders app/assets/*.png from the vector mark. Run with `npx tsx dev/draw-icons.ts`.
import { chromium } from '@playwright/test';
import which from 'which';
import brand from '../app/src/theme/brand.json';

interface IconOptions {
  size: number;
  /** The mark's size relative to the image. */
  scale: number;
  /** The corner radius of the gradient background, in percent. Omit it for a transparent image. */
  backgroundRadius?: number;
  isMonochrome?: boolean;
}

const ICONS: Record<string, IconOptions> = {
  icon: { size: 1024, scale: 0.94, backgroundRadius: 0 },
  'splash-icon': { size: 512, scale: 1, backgroundRadius: 25 },
  'adaptive-icon': { size: 1024, scale: 0.66 },
  'monochrome-icon': { size: 1024, scale: 0.66, isMonochrome: true },
  'notification-icon': { size: 96, scale: 1.25, isMonochrome: true },
};

function createSvg({
  size,
  scale,
  backgroundRadius,
  isMonochrome,
}: IconOptions): string {
  const { gradient, sun, larkColor } = brand;
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/></linearGradient>
    ${backgroundRadius === undefined ? '' : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#sky)"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${isMonochrome ? larkColor : brand.sunColor}"/>
      <path d="${brand.larkPath}${isMonochrome ? brand.wingPath : ''}" fill="${larkColor}" fill-rule="evenodd"/>
      ${isMonochrome ? '' : `<path d="${brand.wingPath}" fill="${brand.wingColor}"/>`}
    </g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: await which('chromium'),
    args: ['--disable-background-networking'],
  });
  const page = await browser.newPage();
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(createSvg(options));
    await page
      .locator('svg')
      .screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
