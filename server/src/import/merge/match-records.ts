import { randomUUID } from 'node:crypto';
import type { Entity, RecordByEntity } from '../../../../domain/entities';
import type { MatchKeys, StoredRecord } from './stored-records';

export interface Match<E extends Entity, Item> {
  item: Item;
  /** The stored record's id, or the id that a new record gets. */
  id: string;
  matchKeys: MatchKeys;
  stored: StoredRecord<E> | undefined;
}

export interface Matching<E extends Entity, Item> {
  matches: Match<E, Item>[];
  /** Stored records that no item of the file matches. */
  unmatched: StoredRecord<E>[];
}

export interface MatchRules<E extends Entity, Item> {
  getItemKeys: (item: Item) => MatchKeys;
  /** Lets the file adopt a record that was made in the app, instead of duplicating it. */
  getAppRecordKeys?: (record: RecordByEntity[E]) => MatchKeys;
  /** The id of a new record with a natural key. An item that repeats its keys gets a random id. */
  getNaturalId?: (item: Item) => string;
}

/** Makes each key unique by numbering its repeats, so that repeated items match in file order. */
function numberRepeatedKeys(keyLists: MatchKeys[]): { keys: MatchKeys; isRepeat: boolean }[] {
  const countsByRank: Map<string, number>[] = [];
  return keyLists.map((keyList) => {
    const keys = keyList.map((key, rank) => {
      if (key === null) {
        return null;
      }
      const counts = (countsByRank[rank] ??= new Map());
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      return count === 1 ? key : `${key}\t${count}`;
    });
    return { keys, isRepeat: keys[0] !== keyList[0] };
  });
}

/** Pairs items with stored records by their strongest common key. Each record matches once. */
export function matchRecords<E extends Entity, Item>(
  storedRecords: StoredRecord<E>[],
  items: readonly Item[],
  rules: MatchRules<E, Item>,
): Matching<E, Item> {
  const identities = numberRepeatedKeys(items.map(rules.getItemKeys));
  const unmatched = new Set(storedRecords);
  const storedByItemIndex = new Map<number, StoredRecord<E>>();

  for (let rank = 0; rank < (identities[0]?.keys.length ?? 0) && unmatched.size > 0; rank += 1) {
    const storedByKey = new Map<string, StoredRecord<E>>();
    for (const stored of unmatched) {
      const key = (stored.baseline?.matchKeys ?? rules.getAppRecordKeys?.(stored.record))?.[rank];
      // Of two records with one key, the one that is not deleted matches.
      if (key && (!stored.record.isDeleted || !storedByKey.has(key))) {
        storedByKey.set(key, stored);
      }
    }
    identities.forEach(({ keys }, index) => {
      const stored = storedByKey.get(keys[rank] ?? '');
      if (stored && !storedByItemIndex.has(index)) {
        storedByItemIndex.set(index, stored);
        unmatched.delete(stored);
      }
    });
  }

  const matches = items.map((item, index) => {
    const { keys = [], isRepeat } = identities[index] ?? {};
    const stored = storedByItemIndex.get(index);
    const id = stored?.record.id ?? (isRepeat ? undefined : rules.getNaturalId?.(item));
    return { item, id: id ?? randomUUID(), matchKeys: keys, stored };
  });
  return { matches, unmatched: [...unmatched] };
}

/** Maps each item's key in the file to its record's id. */
export function getIdsByKey(matches: { item: { key: string }; id: string }[]): Map<string, string> {
  return new Map(matches.map(({ item, id }) => [item.key, id]));
}
