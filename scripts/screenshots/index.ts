/** Captures screen states into build/screenshots. Usage: [--light] [--small] [--large-text] [name prefix ...] */
import { parseArgs } from 'node:util';
import { launchBrowser } from '@/scripts/preview/browser';
import { startPreviewServer } from '@/scripts/preview/server';
import { compact } from '@/utils/compact';
import { ALL_STATES, openState } from './allStates';

async function captureScreenshots(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { light: { type: 'boolean' }, small: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  });
  const size = values.small ? { width: 320, height: 568 } : { width: 390, height: 844 };
  const scenarios = compact([values.light && 'light', values['large-text'] && 'large-text']);
  const directoryName = compact([
    values.light ? 'light' : 'dark',
    size.width,
    values['large-text'] && 'large-text',
  ]).join('-');
  const states = ALL_STATES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const state of states) {
      const outputPath = `build/screenshots/${directoryName}/${state.name}.png`;
      const page = await openState(browser, server.url, state, { ...size, scenarios });
      await page.screenshot({ path: outputPath });
      await page.close();
      console.log(outputPath);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
