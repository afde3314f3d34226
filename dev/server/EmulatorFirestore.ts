import { Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

type TransactionOptions = Parameters<Firestore['runTransaction']>[1];

const CLOSED_TRANSACTION_DETAILS = 'Transaction is invalid or closed.';

/**
 * A read fails with INVALID_ARGUMENT if contention has aborted its transaction. The SDK recognises Cloud
 * Firestore's message for this and retries, but not the emulator's, so this client reports it as ABORTED.
 */
export class EmulatorFirestore extends Firestore {
  override runTransaction<T>(
    update: (transaction: Transaction) => Promise<T>,
    options?: TransactionOptions,
  ): Promise<T> {
    return super.runTransaction(
      transaction =>
        update(transaction).catch(error => {
          if (error.details === CLOSED_TRANSACTION_DETAILS) error.code = GrpcStatus.ABORTED;
          throw error;
        }),
      options,
    );
  }
}
