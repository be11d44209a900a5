// Draws Tutti's mark, a "T" whose stem is a quarter note, into the images in assets/.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { THEMES } from '../src/constants/theme';
import { getChromiumLaunchOptions } from './lib/chromium';
import { ROOT_DIRECTORY, runScript } from './lib/processes';

function drawMark({ scale, noteColor = THEMES.dark.colors.chordText }) {
  return `<g transform="translate(50 50) scale(${scale})">
    <rect x="-3" y="-24" width="9" height="41" fill="${noteColor}"/>
    <ellipse rx="14" ry="10.5" transform="translate(-7.55 18) rotate(-22)" fill="${noteColor}"/>
    <rect x="-24" y="-29" width="51" height="11" rx="5.5" fill="#FFFFFF"/>
  </g>`;
}

function drawBackground(cornerRadius) {
  return `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="#2488DC"/><stop offset="1" stop-color="#153560"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

// Android masks an adaptive icon to its central 61%.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, shapes: drawBackground(0) + drawMark({ scale: 1.05 }) },
  { fileName: 'logo.png', size: 512, shapes: drawBackground(23) + drawMark({ scale: 1.05 }) },
  { fileName: 'adaptive-icon.png', size: 1024, shapes: drawMark({ scale: 0.7 }) },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    shapes: drawMark({ scale: 0.7, noteColor: '#FFFFFF' }),
  },
];

runScript(async (addCleanup) => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  addCleanup(() => browser.close());
  for (const { fileName, size, shapes } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">${shapes}</svg>`,
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', fileName),
      omitBackground: true,
    });
  }
});
