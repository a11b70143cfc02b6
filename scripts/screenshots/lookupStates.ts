import type { Page } from 'playwright-core';
import { pasteValue, pressControl } from '@/scripts/preview/page';
import type { ScreenState } from './screenState';

type SampleCard = { value: string; kind: RegExp };

const DOMAIN = { value: 'example.com', kind: /^Domain/ };
const ADDRESS = { value: '8.8.8.8', kind: /^IPv4/ };
const LINK = { value: 'https://example.com/login', kind: /^URL/ };

const DNS_BUTTON = /^Query DNS resolver/;
const RDAP_BUTTON = /^Query registry/;
const HTTP_BUTTON = /^Fetch from/;

/** Opens `card`, presses `buttonName` if there is one, and scrolls the lookups into view. */
function createLookupState(
  name: string,
  card: SampleCard,
  scenarios: string[],
  buttonName?: RegExp,
): ScreenState {
  async function preparePage(page: Page): Promise<void> {
    await pasteValue(page, card.value);
    await pressControl(page, card.kind);
    if (buttonName) await pressControl(page, buttonName);
    await page.waitForTimeout(500);
    await page
      .getByRole('button', { name: buttonName ?? /\(network\)/ })
      .first()
      .evaluate(
        (button, block) => button.scrollIntoView({ block }),
        buttonName ? ('start' as const) : ('center' as const),
      );
  }
  return { name: `lookup-${name}`, scenarios, preparePage };
}

function createProState(name: string, scenarios: string[], buttonName?: string | RegExp): ScreenState {
  return {
    name: `pro-${name}`,
    scenarios,
    path: '/pro',
    preparePage: buttonName ? (page) => pressControl(page, buttonName) : undefined,
  };
}

export const LOOKUP_STATES: ScreenState[] = [
  createLookupState('before-trial', DOMAIN, []),
  createLookupState('pending', DOMAIN, ['network-stalled'], DNS_BUTTON),
  createLookupState('dns', DOMAIN, [], DNS_BUTTON),
  createLookupState('nxdomain', { ...DOMAIN, value: 'missing.example.com' }, [], DNS_BUTTON),
  createLookupState('rdap-domain', DOMAIN, [], RDAP_BUTTON),
  createLookupState('rdap-address', ADDRESS, [], RDAP_BUTTON),
  createLookupState('no-rdap-server', { ...DOMAIN, value: 'www.ejemplo.es' }, ['purchased']),
  createLookupState('http', LINK, [], HTTP_BUTTON),
  createLookupState('private-redirect', LINK, ['network-private-redirect'], HTTP_BUTTON),
  createLookupState('wildcard', { value: '*.example.test', kind: /^Wildcard/ }, [], DNS_BUTTON),
  createLookupState('failed', ADDRESS, ['network-rate-limited'], RDAP_BUTTON),
  createLookupState('offline', ADDRESS, ['offline'], DNS_BUTTON),
  createLookupState('locked', ADDRESS, ['trial-expired']),
  createProState('not-started', []),
  createProState('trial', ['trial-running']),
  createProState('expired', ['trial-expired']),
  createProState('buying', ['trial-expired', 'store-stalled'], /^Buy/),
  createProState('pending', ['trial-expired', 'store-pending'], /^Buy/),
  createProState('purchased', ['purchased']),
  createProState('store-unavailable', ['trial-running', 'store-unavailable'], /^Buy/),
  createProState('nothing-to-restore', ['trial-expired'], 'Restore'),
  createProState('unreadable', ['entitlement-unreadable']),
];
