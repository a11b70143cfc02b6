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

const TEXT = createOptionalSchema(v.string());

/** A jCard property (RFC 7095): name, parameters, type and value. */
type CardProperty = [string, unknown, unknown, string];

type Entity = { roles: string[]; vcardArray?: [unknown, CardProperty[]]; entities: Entity[] };

const ENTITY_SCHEMA: v.GenericSchema<unknown, Entity> = v.object({
  roles: createListSchema(v.string()),
  vcardArray: createOptionalSchema(
    v.tuple([v.unknown(), createListSchema(v.tuple([v.string(), v.unknown(), v.unknown(), v.string()]))]),
  ),
  entities: createListSchema(v.lazy(() => ENTITY_SCHEMA)),
});

/** The members of a domain or an IP network object that the app shows. */
export const RDAP_RECORD_SCHEMA = v.pipe(
  v.object({
    objectClassName: TEXT,
    ldhName: TEXT,
    name: TEXT,
    type: TEXT,
    country: TEXT,
    startAddress: TEXT,
    endAddress: TEXT,
    status: createListSchema(v.string()),
    events: createListSchema(v.object({ eventAction: v.string(), eventDate: v.string() })),
    nameservers: createListSchema(v.object({ ldhName: v.string() })),
    secureDNS: createOptionalSchema(v.object({ delegationSigned: v.boolean() })),
    entities: createListSchema(ENTITY_SCHEMA),
  }),
  v.check((record) => (record.objectClassName ?? record.ldhName ?? record.startAddress) !== undefined),
);

export type RdapRecord = v.InferOutput<typeof RDAP_RECORD_SCHEMA>;

function flattenEntities(entities: Entity[]): Entity[] {
  return [...entities, ...entities.flatMap((entity) => flattenEntities(entity.entities))];
}

/** Returns the first value of the jCard `propertyName` among the entities that have `role`. */
export function findContactValue(record: RdapRecord, role: string, propertyName: string): string | undefined {
  return flattenEntities(record.entities)
    .filter(({ roles }) => roles.includes(role))
    .flatMap(({ vcardArray }) => vcardArray?.[1] ?? [])
    .find(([name, , , value]) => name === propertyName && value !== '')?.[3];
}

export function findEventDate(record: RdapRecord, action: string): Date | null {
  const event = record.events.find(({ eventAction }) => eventAction === action);
  const date = new Date(event?.eventDate ?? NaN);
  return Number.isNaN(date.getTime()) ? null : date;
}
