import { type Link, splitAtFirst } from './link';

/** Matches the start of a `name=value` pair that identifies a campaign or a click and not the page. */
const TRACKING_PAIR =
  /^(?:(?:utm|mtm|pk|hsa)_\w+|[dg]clid|gclsrc|gad_source|[gw]braid|(?:fb|ms|tt|tw|y)cl(?:id|kid)|igsh(?:id)?|li_fat_id|mc_[ce]id|mkt_tok|_ga|_gl|_hs(?:enc|mi)|srsltid|vero_id|oly_(?:anon|enc)_id)=/i;

/** Returns the text of `link` without its tracking parameters, or null if it has none. */
export function removeTrackingParameters({ text, query, fragment }: Link): string | null {
  const pairs = query.split('&');
  const keptPairs = pairs.filter((pair) => !TRACKING_PAIR.test(pair));
  if (keptPairs.length === pairs.length) return null;
  const [base] = splitAtFirst(text, '?');
  return base + (keptPairs.length > 0 ? `?${keptPairs.join('&')}` : '') + (fragment && `#${fragment}`);
}
