import * as v from 'valibot';

/** RFC 9083 makes most members optional, and registries differ, so one of the wrong type counts as absent. */
function createOptionalSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.fallback(v.array(createOptionalSchema(itemSchema)), []),
    v.transform((items) => items.filter((item) => item !== undefined)),
  );
}

const TEXT_SCHEMA = createOptionalSchema(v.string());

/** A jCard property (RFC 7095): name, parameters, type and value. */
type CardProperty = [string, unknown, unknown, string];

type Entity = {
  handle?: string;
  roles: string[];
  vcardArray?: [unknown, CardProperty[]];
  entities: Entity[];
};

const ENTITY_SCHEMA: v.GenericSchema<unknown, Entity> = v.object({
  handle: TEXT_SCHEMA,
  roles: createListSchema(v.string()),
  vcardArray: createOptionalSchema(
    v.tuple([v.unknown(), createListSchema(v.tuple([v.string(), v.unknown(), v.unknown(), v.string()]))]),
  ),
  entities: createListSchema(v.lazy(() => ENTITY_SCHEMA)),
});

const SECURE_DNS_SCHEMA = v.object({
  delegationSigned: createOptionalSchema(v.boolean()),
  dsData: createListSchema(v.unknown()),
  keyData: createListSchema(v.unknown()),
});

/** The members of a domain or an IP network object that the app shows. */
export const RDAP_RECORD_SCHEMA = v.pipe(
  v.object({
    objectClassName: TEXT_SCHEMA,
    ldhName: TEXT_SCHEMA,
    name: TEXT_SCHEMA,
    type: TEXT_SCHEMA,
    country: TEXT_SCHEMA,
    startAddress: TEXT_SCHEMA,
    endAddress: TEXT_SCHEMA,
    status: createListSchema(v.string()),
    events: createListSchema(v.object({ eventAction: v.string(), eventDate: v.string() })),
    nameservers: createListSchema(v.object({ ldhName: v.string() })),
    secureDNS: createOptionalSchema(SECURE_DNS_SCHEMA),
    entities: createListSchema(ENTITY_SCHEMA),
  }),
  v.check((record) => (record.objectClassName ?? record.ldhName ?? record.startAddress) !== undefined),
);

export type RdapRecord = v.InferOutput<typeof RDAP_RECORD_SCHEMA>;

function flattenEntities(entities: Entity[]): Entity[] {
  return [...entities, ...entities.flatMap((entity) => flattenEntities(entity.entities))];
}

/** A redacted property has an empty value (RFC 9537). */
function findProperty({ vcardArray }: Entity, propertyName: string): string | undefined {
  return vcardArray?.[1].find(([name, , , value]) => name === propertyName && value !== '')?.[3];
}

/** RIPE lists a network's maintainer accounts as registrants, each named after its handle. */
function isMaintainer(entity: Entity): boolean {
  const name = findProperty(entity, 'fn');
  return entity.roles.includes('registrant') && name !== undefined && name === entity.handle;
}

function listContacts(record: RdapRecord, role: string): Entity[] {
  return flattenEntities(record.entities).filter(
    (entity) => entity.roles.includes(role) && !isMaintainer(entity),
  );
}

export function findContactName(record: RdapRecord, role: 'registrar' | 'registrant'): string | undefined {
  return listContacts(record, role)
    .map((entity) => findProperty(entity, 'fn') ?? findProperty(entity, 'org'))
    .find((name) => name !== undefined);
}

export function findAbuseEmail(record: RdapRecord): string | undefined {
  return listContacts(record, 'abuse')
    .map((entity) => findProperty(entity, 'email'))
    .find((email) => email !== undefined);
}

export function findEventDate(record: RdapRecord, action: string): Date | null {
  const event = record.events.find(({ eventAction }) => eventAction === action);
  const date = new Date(event?.eventDate ?? NaN);
  return Number.isNaN(date.getTime()) ? null : date;
}
