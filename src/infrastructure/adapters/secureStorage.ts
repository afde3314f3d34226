import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** Below the 2 kB that some iOS versions refuse. Firebase's values are ASCII. */
const CHUNK_LENGTH = 1800;
/** The location task needs the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A value is written to the unused slot before its header, so an interrupted write keeps the old one. */
interface Header {
  slot: 0 | 1;
  chunkCount: number;
}

/** SecureStore allows only letters, digits and `._-` in keys; Firebase's contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, character => `_${character.charCodeAt(0).toString(16)}_`);
}

function listChunkKeys(key: string, { slot, chunkCount }: Header): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`);
}

async function readHeader(key: string): Promise<Header | null> {
  return JSON.parse((await SecureStore.getItemAsync(encodeKey(key), OPTIONS)) ?? 'null');
}

async function deleteChunks(key: string, header: Header | null): Promise<void> {
  if (!header) return;
  await Promise.all(
    listChunkKeys(key, header).map(chunkKey => SecureStore.deleteItemAsync(chunkKey, OPTIONS)),
  );
}

export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const header = await readHeader(key);
    if (!header) return null;
    const chunkKeys = listChunkKeys(key, header);
    const chunks = await Promise.all(chunkKeys.map(chunkKey => SecureStore.getItemAsync(chunkKey, OPTIONS)));
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const previous = await readHeader(key);
    const header: Header = {
      slot: previous?.slot === 0 ? 1 : 0,
      chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
    };
    for (const [index, chunkKey] of listChunkKeys(key, header).entries()) {
      const chunk = value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
    }
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header), OPTIONS);
    await deleteChunks(key, previous);
  },

  async removeItem(key) {
    const header = await readHeader(key);
    await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
    await deleteChunks(key, header);
  },
};
