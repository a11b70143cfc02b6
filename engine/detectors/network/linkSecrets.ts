import { compact } from '@/utils/compact';
import { type Link, readRawAuthority, splitAtFirst } from './link';

/** Secrets shorter than this are masked only as a whole value. */
const MIN_MASKED_LENGTH = 4;

/** Slack and Discord webhooks, whose last path segment authorizes posting. */
const WEBHOOK_LOCATION =
  /^(?:hooks\.slack\.com\/(?:services|workflows|triggers)|discord(?:app)?\.com\/api\/webhooks)\/.+\/([\w-]{20,})$/;

/** A line of `.npmrc`, which starts with a registry's URL without its scheme. */
const NPM_CREDENTIAL = /\/:_(?:authToken|auth|password)=(?!\$)(.+)/;

/** Returns the token in the path of `link` if it is a webhook. */
export function findWebhookToken({ url }: Link): string | undefined {
  return WEBHOOK_LOCATION.exec(url.hostname + url.pathname)?.[1];
}

function findRawPassword(link: Link): string | null {
  if (link.url.password === '') return null;
  const { userInfo } = readRawAuthority(link);
  const [, password] = splitAtFirst(userInfo, ':');
  return password.length < MIN_MASKED_LENGTH ? `${userInfo}@` : password;
}

/** Returns the secrets outside the parameters of `link`, as its text spells them. */
export function listLinkSecrets(link: Link): string[] {
  return compact([
    findRawPassword(link),
    findWebhookToken(link),
    NPM_CREDENTIAL.exec(link.url.pathname)?.[1],
  ]);
}
