import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { TripCommand } from '@tipahiya/domain/commands';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiRemove' | 'setItem'
>;

export interface OutboxEntry {
  /** The position in the queue, and the end of the entry's storage key. */
  index: number;
  tripId: string;
  command: TripCommand;
}

/** One storage key for each command. The list changes only after storage has. */
export interface Outbox {
  listEntries(): readonly OutboxEntry[];
  appendEntry(tripId: string, command: TripCommand): Promise<OutboxEntry>;
  replaceCommand(entry: OutboxEntry, command: TripCommand): Promise<OutboxEntry>;
  removeEntries(shouldRemove: (entry: OutboxEntry) => boolean): Promise<void>;
}

export async function loadOutbox(storage: KeyValueStorage, driverId: string): Promise<Outbox> {
  const keyPrefix = `outbox:v1:${driverId}:`;
  const getKey = ({ index }: OutboxEntry): string => `${keyPrefix}${index}`;

  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  let entries = (await storage.multiGet(keys))
    .flatMap(([, value]): OutboxEntry[] => (value ? [JSON.parse(value)] : []))
    .sort((a, b) => a.index - b.index);
  let nextIndex = (entries.at(-1)?.index ?? 0) + 1;

  return {
    listEntries: () => entries,
    async appendEntry(tripId, command) {
      const entry = { index: nextIndex, tripId, command };
      await storage.setItem(getKey(entry), JSON.stringify(entry));
      nextIndex += 1;
      entries.push(entry);
      return entry;
    },
    async replaceCommand(entry, command) {
      const replacement = { ...entry, command };
      await storage.setItem(getKey(entry), JSON.stringify(replacement));
      entries[entries.lastIndexOf(entry)] = replacement;
      return replacement;
    },
    async removeEntries(shouldRemove) {
      const removedKeys = entries.filter(shouldRemove).map(getKey);
      if (removedKeys.length === 0) return;
      await storage.multiRemove(removedKeys);
      entries = entries.filter(entry => !shouldRemove(entry));
    },
  };
}
