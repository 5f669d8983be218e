/** `later` is an OMG namespace that is newer than every known version. */
export type DmnVersion = '1.1' | '1.2' | '1.3' | '1.4' | '1.5' | '1.6' | 'later';

export type DmnFeature = 'diagramInterchange' | 'requirementIds' | 'decisionServices' | 'annotationColumns' | 'groups';

/** The namespaces that new nodes of a document use. `dmndi` is meaningless in DMN 1.1. */
export interface DmnNamespaces {
  readonly model: string;
  readonly dmndi: string;
  readonly dc: string;
  readonly di: string;
  readonly feel: string;
}

const VERSION_ORDER: readonly DmnVersion[] = ['1.1', '1.2', '1.3', '1.4', '1.5', '1.6', 'later'];

const NEWEST_EDITABLE_VERSION: DmnVersion = '1.5';

const FIRST_VERSIONS: Readonly<Record<DmnFeature, DmnVersion>> = {
  diagramInterchange: '1.2',
  requirementIds: '1.2',
  decisionServices: '1.2',
  annotationColumns: '1.2',
  groups: '1.3',
};

const NEWEST_KNOWN_DATE = '20240513';

const VERSIONS_BY_DATE: Readonly<Record<string, DmnVersion>> = {
  '20151101': '1.1',
  '20180521': '1.2',
  '20191111': '1.3',
  '20211108': '1.4',
  '20230324': '1.5',
  [NEWEST_KNOWN_DATE]: '1.6',
};

const DMN_1_0_DATE = '20130901';

const HTTP_BASE = 'http://www.omg.org/spec/DMN';
const HTTPS_BASE = 'https://www.omg.org/spec/DMN';

const DIAGRAM_NAMESPACES = { dc: `${HTTP_BASE}/20180521/DC/`, di: `${HTTP_BASE}/20180521/DI/` };

function createNamespaces(base: string, date: string, dmndiDate: string): DmnNamespaces {
  return {
    model: `${base}/${date}/MODEL/`,
    dmndi: `${base}/${dmndiDate}/DMNDI/`,
    feel: `${base}/${date}/FEEL/`,
    ...DIAGRAM_NAMESPACES,
  };
}

export const STANDARD_NAMESPACES: Readonly<Record<DmnVersion, DmnNamespaces>> = {
  '1.1': {
    ...createNamespaces(HTTP_BASE, '20180521', '20180521'),
    model: `${HTTP_BASE}/20151101/dmn.xsd`,
    feel: 'http://www.omg.org/spec/FEEL/20140401',
  },
  '1.2': createNamespaces(HTTP_BASE, '20180521', '20180521'),
  '1.3': createNamespaces(HTTPS_BASE, '20191111', '20191111'),
  '1.4': createNamespaces(HTTPS_BASE, '20211108', '20191111'),
  '1.5': createNamespaces(HTTPS_BASE, '20230324', '20230324'),
  '1.6': createNamespaces(HTTPS_BASE, NEWEST_KNOWN_DATE, '20230324'),
  later: createNamespaces(HTTPS_BASE, NEWEST_KNOWN_DATE, '20230324'),
};

function getNamespaceDate(namespace: string): string | undefined {
  return /^https?:\/\/www\.omg\.org\/spec\/DMN\/(\d{8})(?:\/|$)/.exec(namespace)?.[1];
}

/** Returns the version whose root element is in `namespace`, or `undefined` if Terrace cannot read it. */
export function findVersion(namespace: string): DmnVersion | undefined {
  const date = getNamespaceDate(namespace);
  if (date === undefined) return undefined;
  return date > NEWEST_KNOWN_DATE ? 'later' : VERSIONS_BY_DATE[date];
}

/** Names the version of an OMG namespace that `findVersion` refuses: `1.0`, or the date of a draft. */
export function findUnsupportedVersion(namespace: string): string | undefined {
  const date = getNamespaceDate(namespace);
  return date === DMN_1_0_DATE ? '1.0' : date;
}

export function isVersionAtLeast(version: DmnVersion, minimumVersion: DmnVersion): boolean {
  return VERSION_ORDER.indexOf(version) >= VERSION_ORDER.indexOf(minimumVersion);
}

export function isEditableVersion(version: DmnVersion): boolean {
  return isVersionAtLeast(NEWEST_EDITABLE_VERSION, version);
}

/** Returns the version that introduced `feature`, to explain why it is disabled. */
export function getFirstVersion(feature: DmnFeature): DmnVersion {
  return FIRST_VERSIONS[feature];
}

export function hasFeature(document: { readonly version: DmnVersion }, feature: DmnFeature): boolean {
  return isVersionAtLeast(document.version, FIRST_VERSIONS[feature]);
}
