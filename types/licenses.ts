/** The contents of an assets/data/*.meta.json file. `date` is an ISO 8601 date. */
export type DataCredit = { name: string; source: string; license: string; date: string };

/** `textIndex` refers to `Licenses.texts`, because many packages share a text. */
export type SoftwareCredit = { name: string; license: string; textIndex: number };

export type Licenses = {
  data: DataCredit[];
  fonts: SoftwareCredit[];
  libraries: SoftwareCredit[];
  texts: string[];
};
