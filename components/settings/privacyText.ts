import { HISTORY_BUDGET_MEGABYTES } from '@/storage/history/retention';
import { MAX_UNSAVED_COUNT } from '@/storage/history/unsavedInspections';

type PrivacySection = { heading: string; blocks: { title: string; text: string }[] };

const STORAGE_SECTION: PrivacySection = {
  heading: 'What is stored',
  blocks: [
    {
      title: 'History',
      text: `Each value you inspect, in full, with when and how it arrived and the results of its lookups, up to ${HISTORY_BUDGET_MEGABYTES} MB in all. It stays in Legible’s private storage on this phone and is left out of cloud backups.`,
    },
    {
      title: 'No extra encryption',
      text: 'Legible does not encrypt history beyond the phone’s own protection. The secrets that it recognises are masked in lists but stored as they are, so anyone who can unlock this phone can read them.',
    },
    {
      title: 'With history off',
      text: `No value or lookup result is saved, and turning it off deletes what was there. Your last ${MAX_UNSAVED_COUNT} inspections stay in memory until Legible closes.`,
    },
    {
      title: 'Deleting',
      text: 'Deleting an inspection also deletes its lookup results and every inspection opened from it.',
    },
    {
      title: 'Settings and Pro',
      text: 'Settings are stored beside history. The start of your trial and your purchase are kept in the phone’s secure storage.',
    },
  ],
};

const INPUT_SECTION: PrivacySection = {
  heading: 'What is read',
  blocks: [
    {
      title: 'Clipboard',
      text: 'Only when you tap Paste, or on opening and returning to Legible if you turn on “Read clipboard on open”. What you copy out of Legible is visible to the apps that can read the clipboard.',
    },
    {
      title: 'Camera, NFC, files and photos',
      text: 'Only when you ask. They are decoded on the phone, and only the text that you inspect goes into history.',
    },
  ],
};

function createNetworkSection(resolverHost: string): PrivacySection {
  return {
    heading: 'Who is contacted',
    blocks: [
      {
        title: 'Only after a tap',
        text: 'A lookup is sent only when you tap a button marked “network”. It goes straight to the source, which sees your IP address.',
      },
      {
        title: 'Your DNS resolver',
        text: `DNS, reverse DNS and wildcard checks send the name or address to ${resolverHost}, which may ask the domain’s own name servers. You can change the resolver in Settings.`,
      },
      {
        title: 'The registry',
        text: 'A registration lookup (RDAP) sends the domain or IP address to its registry, and to any other that the registry redirects to.',
      },
      {
        title: 'The site itself',
        text: 'An HTTP lookup requests the link, with its path and parameters, from the site and from up to five redirects. No cookies are sent, but the site can tell that the link was visited. Your phone’s usual DNS service sees the host name.',
      },
      {
        title: 'The App Store or Google Play',
        text: 'When you tap Buy or Restore. While a purchase that you started is still pending, the store is also asked about it each time you open or return to Legible, for up to 30 days.',
      },
      {
        title: 'Google ML Kit, on Android',
        text: 'Scanning uses ML Kit, which reads codes on the phone. Legible removes the part that uploads its usage statistics, but cannot control what Google Play services itself sends.',
      },
    ],
  };
}

export function listPrivacySections(resolverHost: string): PrivacySection[] {
  return [STORAGE_SECTION, createNetworkSection(resolverHost), INPUT_SECTION];
}
