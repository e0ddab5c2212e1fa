import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium';

interface Picture {
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  letter: string;
  coin: string;
  ground?: string;
}

const FOLDER = 'assets/brand';
const [TEAL, MINT, CREAM, AMBER, WHITE] = ['#08504B', '#86DCCF', '#F6F3EC', '#FFC857', '#FFFFFF'];

const ICON_SHARE = 0.74;
// Android shows the middle two thirds of an adaptive icon.
const ADAPTIVE_SHARE = (ICON_SHARE * 2) / 3;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: ICON_SHARE, letter: CREAM, coin: AMBER, ground: TEAL },
  'adaptive-icon': { pixels: 1024, share: ADAPTIVE_SHARE, letter: CREAM, coin: AMBER },
  'monochrome-icon': { pixels: 1024, share: ADAPTIVE_SHARE, letter: WHITE, coin: WHITE },
  'notification-icon': { pixels: 96, share: 1, letter: WHITE, coin: WHITE },
  'splash-light': { pixels: 1024, share: 1, letter: TEAL, coin: AMBER },
  'splash-dark': { pixels: 1024, share: 1, letter: MINT, coin: AMBER },
};

function pageFor({ share, letter, coin, ground = 'transparent' }: Picture): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${ground}; }
      svg { width: ${share * 100}vw; }
      #letter { stroke: ${letter}; }
      #coin { fill: ${coin}; }
    </style>
    ${readFileSync(`${FOLDER}/mark.svg`, 'utf8')}`;
}

async function renderBrand(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    for (const [name, picture] of Object.entries(PICTURES)) {
      const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
      await page.setContent(pageFor(picture));
      // An opaque screenshot has no alpha channel, which the App Store refuses in an icon.
      await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: !picture.ground });
      console.log(`${FOLDER}/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

void renderBrand();
