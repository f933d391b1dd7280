import { chromium } from '@playwright/test';
import path from 'node:path';
import { getChromiumOptions } from './chromium';

interface Asset {
  sizePx: number;
  color: string;
  background?: string;
  /** The mark's share of the image. Android masks all but the central 61% of an adaptive icon. */
  scale: number;
}

const ASSETS: Record<string, Asset> = {
  icon: { sizePx: 1024, color: '#FFFFFF', background: '#0B6E75', scale: 0.72 },
  'icon-dark': { sizePx: 1024, color: '#5CCFD3', background: '#0B1719', scale: 0.72 },
  'adaptive-icon': { sizePx: 1024, color: '#FFFFFF', scale: 0.5 },
  splash: { sizePx: 1024, color: '#0B6E75', scale: 1 },
  'splash-dark': { sizePx: 1024, color: '#5CCFD3', scale: 1 },
  mark: { sizePx: 288, color: '#FFFFFF', scale: 1 },
};

/** A drop with an equals sign cut out of it. */
const MARK_PATH = [
  'M46.5 7.5Q50 3.5 53.5 7.5C64 20 83 41 83 62A33 33 0 0 1 17 62C17 41 36 20 46.5 7.5Z',
  'M36 50h28a4 4 0 0 1 0 8H36a4 4 0 0 1 0-8Z',
  'M36 66h28a4 4 0 0 1 0 8H36a4 4 0 0 1 0-8Z',
].join('');

const buildPage = ({ color, background = 'transparent', scale }: Asset): string =>
  `<body style="margin:0;background:${background}">
    <svg viewBox="0 0 100 100" style="display:block;transform:scale(${scale})">
      <path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd"/>
    </svg>
  </body>`;

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const [name, asset] of Object.entries(ASSETS)) {
    const page = await browser.newPage({ viewport: { width: asset.sizePx, height: asset.sizePx } });
    await page.setContent(buildPage(asset));
    await page.screenshot({
      path: path.join(__dirname, `../assets/${name}.png`),
      omitBackground: !asset.background,
    });
  }
  await browser.close();
}

void renderAssets();
