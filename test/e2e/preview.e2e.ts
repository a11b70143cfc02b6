import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { createLargeJson, createLayeredSample, createSampleJwt } from '@/dev/sampleValues';
import { launchBrowser } from '@/scripts/preview/browser';
import { openPreview, pasteValue, pressControl, waitForText } from '@/scripts/preview/page';
import { startPreviewServer } from '@/scripts/preview/server';
import { ALL_STATES, openState } from '@/scripts/screenshots/allStates';
import { findLayoutFaults } from './findLayoutFaults';

let server;
let browser;

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  server?.close();
});

describe('inspecting a value', () => {
  let page;
  let pageErrors;

  beforeEach(async () => {
    page = await openPreview(browser, server.url);
    pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
  });

  afterEach(async () => {
    await page.close();
    assert.deepEqual(pageErrors, []);
  });

  function readText(locator) {
    return locator.filter({ visible: true }).first().innerText();
  }

  test('a pasted JWT shows its expiry', async () => {
    await pasteValue(page, createSampleJwt(-3));

    assert.match(await readText(page.getByRole('button', { name: /^JWT/ })), /Expired 3 days ago/);
  });

  test('typed Base64 shows its formatted JSON in place', async () => {
    await page.getByLabel('Type a value').fill('eyJhIjoxfQ==');
    await pressControl(page, 'Inspect');

    assert.match(await readText(page.getByRole('button', { name: /^JSON/ })), /\{\n"a": 1\n\}/);
  });

  test('a copied field reaches the clipboard', async () => {
    await pasteValue(page, '#ff6b35');
    await pressControl(page, /^Colour/);
    await pressControl(page, 'Copy RGB');

    assert.equal(await page.evaluate(() => navigator.clipboard.readText()), 'rgb(255, 107, 53)');
  });

  test('decoding several layers sends no request', async () => {
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await pasteValue(page, createLayeredSample());
    await waitForText(page, /United States/);

    assert.deepEqual(requestUrls, []);
  });

  test('an inspection opens from History after a reload', async () => {
    await pasteValue(page, 'DE89370400440532013000');
    await waitForText(page, /Valid checksum/);
    await page.goto(`${server.url}/history`);
    await pressControl(page, /^IBAN/);

    assert.match(await readText(page.getByRole('button', { name: /Valid checksum/ })), /Germany/);
  });

  test('the full view of a large value renders only its first part', async () => {
    await pasteValue(page, createLargeJson(9000));
    await pressControl(page, /^JSON/);
    await pressControl(page, /^Show all/);
    await waitForText(page, 'Request 5 completed');

    assert.equal(await page.getByText('Request 8999 completed').count(), 0);
  });
});

describe('on a small phone, every control has a name and a 48-point target inside the screen', () => {
  for (const state of ALL_STATES) {
    test(state.name, async () => {
      const page = await openState(browser, server.url, state, { width: 320, height: 568 });
      const faults = await findLayoutFaults(page);
      await page.close();

      assert.deepEqual(faults, []);
    });
  }
});
