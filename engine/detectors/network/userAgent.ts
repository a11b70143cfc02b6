import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';

type Client = { type: string; name: string; version: string | undefined };

const MAX_LENGTH = 1024;
const HEADER_NAME = /^user-agent: ?/i;
const BROWSER_START = /^(?:Mozilla|Opera|Dalvik)\/\d\.\d[\d.]{0,8}(?:$| \(| [\w-]{1,30}\/)/;
const FIRST_PRODUCT = /^([a-z][\w.-]{1,40})(?:\/v?| (?=[\d.]{1,20} \(\+http))(\d[\w.+-]{0,30})(?:$|[ (;,])/i;
const TOOL_NAME =
  /^(?:curl|wget|httpie|python(?:-requests|-urllib3?|-httpx)?|aiohttp|go-http-client|okhttp|axios|node-fetch|undici|postmanruntime|insomnia|java(?:-http-client)?|apache-httpclient|libwww-perl|guzzlehttp|dart|deno|bun|git|npm|pip|docker|kubectl|helm|terraform|aws-(?:cli|sdk-[\w-]+)|boto3|botocore|kube-probe|prometheus|elb-healthchecker|grpc-[\w-]+|sqlmap|masscan|scrapy|k6)$/i;
/** An app or library names its platform or its home page after its own version. */
const CLIENT_EVIDENCE =
  /CFNetwork\/|Darwin\/|\b(?:Android|iOS|iPhone|Windows|Macintosh|Linux)\b|\(\+?https?:/;
const BOT_PRODUCT =
  /(?:^|[ (;])([a-z][\w-]{0,30}?(?:bot|spider|crawler|externalhit)(?:-\w{1,20})?)(?:\/(\d[\d.]{0,20})|(?=[;)]| \d))/i;
/** Tools that pose as a browser and name themselves later in the string. */
const EMBEDDED_TOOL =
  /\b(HeadlessChrome|(?:Windows)?PowerShell|Nmap Scripting Engine|Nikto|zgrab)(?:\/([\d.]+))?/;

function findNonBrowserClient(userAgent: string): Client | null {
  const [, botName, botVersion] = BOT_PRODUCT.exec(userAgent) ?? [];
  // Cubot makes phones.
  if (botName && !/^cubot/i.test(botName)) return { type: 'Bot', name: botName, version: botVersion };
  const [, toolName, toolVersion] = EMBEDDED_TOOL.exec(userAgent) ?? [];
  if (toolName) return { type: 'Tool', name: toolName, version: toolVersion };
  const [, name = '', version] = FIRST_PRODUCT.exec(userAgent) ?? [];
  if (name === 'Mozilla' || name === 'Opera') return null;
  return { type: TOOL_NAME.test(name) ? 'Tool' : 'App', name, version };
}

/** A quote or line break means that the text goes on, as in a log line. */
function isUserAgent(text: string): boolean {
  const name = FIRST_PRODUCT.exec(text)?.[1];
  if (name === undefined || /["\n]|[,;]$/.test(text)) return false;
  if (BROWSER_START.test(text)) return true;
  // Without a dotted version, `docker/2` or `java/17` is a path.
  if (TOOL_NAME.test(name) || BOT_PRODUCT.test(`${name};`)) return /^.{1,50}\.\d/.test(text);
  return text.includes(' ') && CLIENT_EVIDENCE.test(text);
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

function detectUserAgent(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH) return null;
  const userAgent = value.replace(HEADER_NAME, '');
  if (!isUserAgent(userAgent)) return null;

  const { parse } = require('bowser') as typeof import('bowser');
  const { browser, os, platform, engine } = parse(userAgent);
  const client = findNonBrowserClient(userAgent) ?? {
    type: 'Browser',
    name: browser.name && browser.name !== 'Mozilla' ? browser.name : 'Unknown browser',
    version: browser.version,
  };
  const isBrowser = client.type === 'Browser';
  // Windows 11 still sends "NT 10.0".
  const windowsVersion = os.versionName === '10' ? '10 or 11' : os.versionName;
  const system = joinWords(os.name, os.name === 'Windows' ? windowsVersion : os.version);
  return {
    confidence: Confidence.certain,
    headline: joinWords(client.name, isBrowser ? client.version?.split('.')[0] : client.version),
    details: compact([!isBrowser && client.type, system !== '' && system]),
    fields: compact([
      createField(client.type, client.name),
      createField('Version', client.version),
      createField('Operating system', system),
      client.type !== 'Bot' &&
        createField('Device', joinWords(platform.vendor, platform.model ?? platform.type)),
      isBrowser && createField('Engine', joinWords(engine.name, engine.version)),
    ]),
  };
}

export const userAgentDetector: Detector<'user-agent'> = {
  kind: 'user-agent',
  label: 'User agent',
  supersedes: ['http-message'],
  detect: detectUserAgent,
};
