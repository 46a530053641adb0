import { chromium } from '@playwright/test';
import path from 'node:path';
import { COLORS } from '../app/design/tokens';
import { findChromiumPath } from '../e2e/support/chromium';
import { REPOSITORY_ROOT } from './export-app';

/** Lengths are percentages of the image's side. */
interface IconStyle {
  arrowWidth: number;
  /** Omitted for an arrow on a transparent background. */
  tile?: { inset: number; radius: number };
}

/** The return arrow, centred on the origin. */
const ARROW_PATH = 'M-15-13L-29 1L-15 15M-28 1H14Q29 1 29-14V-17';
const ARROW_PATH_WIDTH = 58;

const SQUARE_TILE = { inset: 0, radius: 0 };
const ROUNDED: IconStyle = { arrowWidth: 54, tile: { inset: 0, radius: 23 } };

const ICONS: [filePath: string, sizePx: number, style: IconStyle][] = [
  // iOS rounds the corners itself and refuses transparency.
  ['assets/icon.png', 1024, { arrowWidth: 54, tile: SQUARE_TILE }],
  // An Android launcher shows the central two thirds of this layer.
  ['assets/adaptive-icon.png', 1024, { arrowWidth: 35 }],
  // Android clips the splash image to a circle.
  ['assets/splash-icon.png', 1024, { arrowWidth: 38, tile: { inset: 15, radius: 16 } }],
  ['assets/favicon.png', 48, { ...ROUNDED, arrowWidth: 64 }],
  ['public/icons/icon-192.png', 192, ROUNDED],
  ['public/icons/icon-512.png', 512, ROUNDED],
  ['public/icons/maskable-512.png', 512, { arrowWidth: 48, tile: SQUARE_TILE }],
  ['public/icons/apple-touch-icon.png', 180, { arrowWidth: 54, tile: SQUARE_TILE }],
];

function buildIconSvg({ arrowWidth, tile }: IconStyle): string {
  const side = 100 - 2 * (tile?.inset ?? 0);
  const tileElement = tile
    ? `<rect x="${tile.inset}" y="${tile.inset}" width="${side}" height="${side}" rx="${tile.radius}" fill="${COLORS.light.primary}"/>`
    : '';
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${tileElement}
    <path d="${ARROW_PATH}" transform="translate(50 52) scale(${arrowWidth / ARROW_PATH_WIDTH})"
      fill="none" stroke="${COLORS.light.onPrimary}" stroke-width="7.5"
      stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const [filePath, sizePx, style] of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(buildIconSvg(style));
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, filePath),
      omitBackground: style.tile !== SQUARE_TILE,
    });
  }
  await browser.close();
}

void drawIcons();
