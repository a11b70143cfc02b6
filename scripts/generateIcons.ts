/** Draws the app's initial in Public Sans as the icon, and as the adaptive icon and splash image. */
import { readFileSync } from 'node:fs';
import { FIXED_COLORS } from '@/utils/theme';
import { launchBrowser } from './preview/browser';

const IMAGE_SIZE = 1024;
const FONT_PATH = require.resolve('@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf');

/** Android crops an adaptive icon to its central 61%, so the initial is smaller there. */
const IMAGES = [
  { path: 'assets/images/icon.png', fontSize: 760, background: FIXED_COLORS.black },
  { path: 'assets/images/initial.png', fontSize: 500, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, fontSize, background } of IMAGES) {
    await page.setContent(`
      <style>
        @font-face { font-family: PublicSans; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
        body { margin: 0; background: ${background}; color: ${FIXED_COLORS.white}; font: ${fontSize}px/${IMAGE_SIZE}px PublicSans; text-align: center; overflow: hidden }
      </style>L`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
