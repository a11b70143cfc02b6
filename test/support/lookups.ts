import { pressControl, renderInspection } from './renderApp';

export const DNS_BUTTON = /^Query DNS resolver/;
export const RDAP_BUTTON = /^Query registry RDAP/;

export async function openDomainCard(services, domain = 'example.com') {
  const app = await renderInspection(domain, services);
  await pressControl(/^Domain/);
  return app;
}
