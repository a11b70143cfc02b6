import { differenceInDays } from 'date-fns/differenceInDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseIpAddress } from '@/engine/detectors/network/ipAddress';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { ReportField } from '@/types/action';
import { compact } from '@/utils/compact';
import { formatIsoTime } from '@/utils/time';
import { normalizeName } from './dnsQuery';
import type { SendRequest } from './httpSession';
import { parseJsonResponse } from './jsonResponse';
import { LookupError } from './lookupError';
import {
  findAbuseEmail,
  findContactName,
  findEventDate,
  RDAP_RECORD_SCHEMA,
  type RdapRecord,
} from './rdapRecord';
import { describeMissingRdapServer, findRdapUrl } from './rdapServer';
import { followRedirects } from './redirects';
import type { Findings } from './report';
import { parseRequestUrl } from './requestUrl';

const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Phishing domains are usually younger than this. */
const NEW_DOMAIN_DAY_COUNT = 30;

const EVENT_LABELS = { registration: 'Registered', expiration: 'Expires', 'last changed': 'Last changed' };

function createEventFields(record: RdapRecord): ReportField[] {
  return Object.entries(EVENT_LABELS).flatMap(([action, label]) => {
    const date = findEventDate(record, action);
    return date ? [{ label, value: formatIsoTime(date), inspectable: true, isTime: true }] : [];
  });
}

/** Some registries, such as DENIC, list the keys and omit `delegationSigned`. */
function describeDnssec({ secureDNS }: RdapRecord): string | undefined {
  if (secureDNS === undefined) return undefined;
  const { delegationSigned, dsData, keyData } = secureDNS;
  const isSigned = delegationSigned ?? dsData.length + keyData.length > 0;
  return isSigned ? 'Signed' : 'Not signed';
}

function describeDomain(record: RdapRecord, now: Date): Findings {
  const registeredAt = findEventDate(record, 'registration');
  const expiresAt = findEventDate(record, 'expiration');
  const age = registeredAt && formatDistanceStrict(registeredAt, now, { roundingMethod: 'floor' });
  const isNew = registeredAt !== null && differenceInDays(now, registeredAt) < NEW_DOMAIN_DAY_COUNT;
  return {
    headline: age ? `Domain age: ${age}` : 'Registered',
    notices: compact([
      isNew && { severity: 'warning', message: `Registered in the last ${NEW_DOMAIN_DAY_COUNT} days` },
      expiresAt !== null && expiresAt < now && { severity: 'error', message: 'The registration has expired' },
    ]),
    fields: compact([
      createField('Registrar', findContactName(record, 'registrar')),
      createField('Registrant', findContactName(record, 'registrant')),
      ...createEventFields(record),
      createField('Status', record.status.join('\n')),
      ...record.nameservers.map(({ ldhName }) =>
        createInspectableField('Name server', normalizeName(ldhName)),
      ),
      createField('DNSSEC', describeDnssec(record)),
      createInspectableField('Abuse contact', findAbuseEmail(record)),
    ]),
  };
}

function describeNetwork(record: RdapRecord): Findings {
  return {
    fields: compact([
      createField('Registrant', findContactName(record, 'registrant')),
      createField('Network name', record.name),
      createInspectableField('First address', record.startAddress),
      createInspectableField('Last address', record.endAddress),
      createField('Allocation type', record.type),
      createField('Country code', record.country),
      ...createEventFields(record),
      createField('Status', record.status.join('\n')),
      createInspectableField('Abuse contact', findAbuseEmail(record)),
    ]),
  };
}

/** Queries the registry of `target`, a domain or an IP address. A registry may redirect to another one. */
export async function lookUpRdap(sendRequest: SendRequest, target: string): Promise<Findings> {
  const rdapUrl = findRdapUrl(target);
  if (rdapUrl === null) throw new LookupError(describeMissingRdapServer(target));

  const firstUrl = parseRequestUrl(rdapUrl);
  const hop = await followRedirects(firstUrl, async (url) => {
    if (firstUrl.protocol === 'https:' && url.protocol !== 'https:') {
      throw new LookupError(`Stopped: the registry redirects to ${url.host} without encryption`);
    }
    const response = await sendRequest({
      method: 'GET',
      url,
      accept: 'application/rdap+json',
      maxBodyBytes: MAX_RESPONSE_BYTES,
    });
    return { url, response };
  });
  const { host } = hop.url;
  if (hop.response.status === 404)
    throw new LookupError(`${host} has no record of ${target} (404 Not Found)`);

  const record = parseJsonResponse(hop, RDAP_RECORD_SCHEMA, 'an RDAP record');
  const findings = parseIpAddress(target) ? describeNetwork(record) : describeDomain(record, new Date());
  return { ...findings, detail: host === firstUrl.host ? null : `Referred to ${host}` };
}
