/** Captures screen states into build/screenshots. Usage: [--light] [--small] [name prefix ...] */
import { parseArgs } from 'node:util';
import { launchBrowser } from '@/scripts/preview/browser';
import { openPreview } from '@/scripts/preview/page';
import { startPreviewServer } from '@/scripts/preview/server';
import { CORE_STATES } from './coreStates';
import { HISTORY_STATES } from './historyStates';
import { INPUT_STATES } from './inputStates';
import { LOOKUP_STATES } from './lookupStates';

const RENDER_DELAY_MILLISECONDS = 300;

async function captureScreenshots(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { light: { type: 'boolean' }, small: { type: 'boolean' } },
  });
  const size = values.small ? { width: 320, height: 568 } : { width: 390, height: 844 };
  const outputDirectory = `build/screenshots/${values.light ? 'light' : 'dark'}-${size.width}`;
  const states = [...CORE_STATES, ...HISTORY_STATES, ...INPUT_STATES, ...LOOKUP_STATES].filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const { name, scenarios = [], path, prepare } of states) {
      const page = await openPreview(browser, server.url, {
        ...size,
        path,
        scenarios: values.light ? [...scenarios, 'light'] : scenarios,
      });
      await prepare?.(page);
      await page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      await page.close();
      console.log(`${outputDirectory}/${name}.png`);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
