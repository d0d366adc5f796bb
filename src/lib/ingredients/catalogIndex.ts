import { createLazyValue } from '@/lib/memoise';

import { CATALOG_GROUPS, CATALOG_INGREDIENTS } from './catalog';
import type { CatalogGroup, CatalogIngredient, GroupId } from './catalog/types';
import { toLookupKey } from './text/lookupKey';

export type CatalogItem =
  | { type: 'ingredient'; ingredient: CatalogIngredient }
  | { type: 'group'; group: CatalogGroup; members: CatalogIngredient[] };

interface CatalogRecord {
  item: CatalogItem;
  /** Undefined for a group. */
  catalogId?: string;
  /** The INCI or group name first, then the other Latin-script, Japanese and Korean names. */
  names: string[];
  /** The lookup key of each of `names`. The first is the canonical key. */
  keys: string[];
}

export const WATER_CATALOG_ID = 'Water';
export const FRAGRANCE_CATALOG_ID = 'Fragrance';

const getIngredientsById = createLazyValue(
  () => new Map(CATALOG_INGREDIENTS.map((ingredient) => [ingredient.inci, ingredient])),
);

export function getCatalogIngredient(catalogId: string | undefined): CatalogIngredient | undefined {
  return catalogId === undefined ? undefined : getIngredientsById().get(catalogId);
}

export function getCatalogGroup(groupId: GroupId): CatalogGroup {
  const group = CATALOG_GROUPS.find(({ id }) => id === groupId);
  if (!group) throw new Error(`groupId ${groupId} is not in CATALOG_GROUPS`);
  return group;
}

const listGroupedIngredients = createLazyValue(() =>
  CATALOG_INGREDIENTS.filter(({ groups }) => groups !== undefined),
);

export function listGroupMembers(groupId: GroupId): CatalogIngredient[] {
  return listGroupedIngredients().filter(({ groups }) => groups?.includes(groupId));
}

function createRecord(item: CatalogItem): CatalogRecord {
  const source = item.type === 'group' ? item.group : item.ingredient;
  const mainName = item.type === 'group' ? item.group.name : item.ingredient.inci;
  const names = [mainName].concat(source.names ?? [], source.ja ?? [], source.ko ?? []);
  const catalogId = item.type === 'group' ? undefined : mainName;
  return { item, catalogId, names, keys: names.map(toLookupKey) };
}

export const listCatalogRecords = createLazyValue(() => [
  ...CATALOG_GROUPS.map((group) =>
    createRecord({ type: 'group', group, members: listGroupMembers(group.id) }),
  ),
  ...CATALOG_INGREDIENTS.map((ingredient) => createRecord({ type: 'ingredient', ingredient })),
]);

export const getRecordsByKey = createLazyValue(() => {
  const recordsByKey = new Map<string, CatalogRecord>();
  for (const record of listCatalogRecords()) {
    record.keys.forEach((key) => recordsByKey.set(key, record));
  }
  return recordsByKey;
});

export function findCatalogRecord(key: string): CatalogRecord | undefined {
  return getRecordsByKey().get(key);
}

export function isCatalogKey(key: string): boolean {
  return getRecordsByKey().has(key);
}

/** The canonical key of a catalog name (`parfum` gives `fragrance`); any other key is unchanged. */
export function resolveKey(key: string): string {
  return findCatalogRecord(key)?.keys[0] ?? key;
}

export function getCatalogId(key: string): string | undefined {
  return findCatalogRecord(key)?.catalogId;
}

/** The record of `key` and, for a group, those of its members. Empty for an unknown key. */
export function listCoveredRecords(key: string): CatalogRecord[] {
  const record = findCatalogRecord(key);
  if (!record) return [];
  const members = record.item.type === 'group' ? record.item.members : [];
  return [record, ...members.flatMap(({ inci }) => findCatalogRecord(toLookupKey(inci)) ?? [])];
}
