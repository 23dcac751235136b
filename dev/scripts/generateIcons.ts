// Renders the PNG files in assets/. Run with `npx tsx dev/scripts/generateIcons.ts`.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { BRAND_MARK } from '@/constants/brandMark';
import { COLOR_THEMES } from '@/constants/colorThemes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const { background, primary } = COLOR_THEMES.dark.colors;

interface IconDefinition {
  fileName: string;
  sizePx: number;
  markScale: number;
  markColor: string;
  backgroundColor?: string;
}

// Android masks adaptive icons to a central circle of 61% of the canvas, hence `markScale: 0.66`.
const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 1,
    markColor: primary,
    backgroundColor: background,
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.66, markColor: primary },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 1024, markScale: 0.66, markColor: 'white' },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 1, markColor: primary },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.2, markColor: 'white' },
];

function createSvg({
  sizePx,
  markScale,
  markColor,
  backgroundColor = 'none',
}: IconDefinition): string {
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="${BRAND_MARK.viewBox}" style="display: block">
      <mask id="cutouts" fill="none">
        <path d="${BRAND_MARK.bandPath}" fill="white" />
        <path d="${BRAND_MARK.seamsPath}" stroke="black" stroke-width="${BRAND_MARK.seamWidth}" />
        <path d="${BRAND_MARK.letterPath}" stroke="black" stroke-width="${BRAND_MARK.letterWidth}" />
      </mask>
      <rect width="100" height="100" fill="${backgroundColor}" />
      <g transform="translate(50 50) scale(${markScale}) translate(-50 -50) ${BRAND_MARK.transform}">
        <rect width="100" height="100" fill="${markColor}" mask="url(#cutouts)" />
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(`<body style="margin: 0">${createSvg(icon)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        omitBackground: icon.backgroundColor === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
