import { getRiderCategoryIds, type Bundle, type Field } from '@raseef/shared';
import {
  normalizeName,
  TABLE_NAMES,
  type JsonRecord,
  type TableName,
  type Tables,
} from '@raseef/shared/publishing';
import { listColumns, type Column } from './columns';

type NamedCollection = 'stations' | 'lines' | 'riderCategories';
type Resolver = (value: unknown) => unknown;

/** Resolves a value, or each item of a list, to the id of the only record that it can mean. */
function createResolver(records: JsonRecord[]): Resolver {
  const idsByName = new Map<string, Set<unknown>>();
  for (const { id, name, nameAr, number } of records) {
    for (const label of [id, name, nameAr, number].filter((value) => value !== undefined)) {
      const key = normalizeName(String(label));
      idsByName.set(key, (idsByName.get(key) ?? new Set()).add(id));
    }
  }
  return function resolveValue(value): unknown {
    if (Array.isArray(value)) return value.map(resolveValue);
    const ids = typeof value === 'string' ? idsByName.get(normalizeName(value)) : undefined;
    return ids?.size === 1 ? [...ids][0] : value;
  };
}

function findReferencedCollection(field: Field): NamedCollection | undefined {
  if (field.type === 'list') return findReferencedCollection(field.item);
  return field.type === 'reference' ? field.collection : undefined;
}

function findNamedCollection(tableName: TableName, column: Column): NamedCollection | undefined {
  const isPriceTable = tableName === 'ticketTiers' || tableName === 'subscriptionPlans';
  if (isPriceTable && column.fieldName === 'category') return 'riderCategories';
  return findReferencedCollection(column.field);
}

/** Replaces a typed name, such as "Sadat", "السادات" or "STANDARD", with its id, in place. */
export function resolveNames(tables: Tables, base: Bundle): void {
  const content = { ...base, ...tables };
  const usedCategories = getRiderCategoryIds(base).map((id) => ({ id }));
  const resolvers: Record<NamedCollection, Resolver> = {
    stations: createResolver(content.stations),
    lines: createResolver(content.lines),
    riderCategories: createResolver([...content.riderCategories, ...usedCategories]),
  };
  for (const tableName of TABLE_NAMES) {
    for (const column of listColumns(tableName)) {
      const collection = findNamedCollection(tableName, column);
      if (!collection) continue;
      for (const record of tables[tableName] ?? []) {
        record[column.fieldName] = resolvers[collection](record[column.fieldName]);
      }
    }
  }
}
