/** The part of AsyncStorage that sync uses. Calls take effect in the order in which they are made. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Stored with every value. Raise it when a stored shape changes, and convert the older ones. */
const STORAGE_FORMAT = 1;

/** JSON values under one member's own key prefix. */
export interface MemberStorage {
  listKeys(): Promise<string[]>;
  /** Resolves to undefined for a value that is missing, is corrupt or has another format. */
  readValue(key: string): Promise<unknown>;
  writeValues(pairs: [key: string, value: unknown][]): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}

function parseValue(text: string | null): unknown {
  try {
    const { format, value } = JSON.parse(text ?? '{}') as { format?: unknown; value?: unknown };
    return format === STORAGE_FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}

export function createMemberStorage(storage: KeyValueStorage, userId: string): MemberStorage {
  const prefix = `library.${userId}.`;
  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async readValue(key) {
      return parseValue(await storage.getItem(prefix + key));
    },
    // AsyncStorage rejects an empty array on phones.
    async writeValues(pairs) {
      if (pairs.length === 0) return;
      await storage.multiSet(
        pairs.map(([key, value]) => [
          prefix + key,
          JSON.stringify({ format: STORAGE_FORMAT, value }),
        ]),
      );
    },
    async deleteValues(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
  };
}

export async function deleteMemberStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const memberStorage = createMemberStorage(storage, userId);
  await memberStorage.deleteValues(await memberStorage.listKeys());
}
