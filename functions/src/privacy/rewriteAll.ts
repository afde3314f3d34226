import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

const DOCUMENTS_PER_BATCH = 150;

/** Calls `addWrites` for every document that `query` matches, committing in batches. */
export async function rewriteAll<T>(
  query: Query<T>,
  addWrites: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  const { docs } = await query.select().get();
  for (let index = 0; index < docs.length; index += DOCUMENTS_PER_BATCH) {
    const batch = query.firestore.batch();
    for (const { ref } of docs.slice(index, index + DOCUMENTS_PER_BATCH)) addWrites(batch, ref);
    await batch.commit();
  }
}
