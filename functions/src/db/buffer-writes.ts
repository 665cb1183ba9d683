import type { Transaction } from 'firebase-admin/firestore';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

/**
 * Returns a view of `transaction` that accepts reads after writes. Reads do not
 * observe its writes, which reach `transaction` in order when `flushWrites` is called.
 */
export function bufferWrites(transaction: Transaction) {
  const writes: (() => unknown)[] = [];
  const bufferedTransaction = {
    get: transaction.get.bind(transaction),
    getAll: transaction.getAll.bind(transaction),
  } as Transaction;
  for (const method of WRITE_METHODS) {
    bufferedTransaction[method] = (...parameters: unknown[]) => {
      writes.push(() =>
        Reflect.apply(transaction[method], transaction, parameters),
      );
      return bufferedTransaction;
    };
  }
  return {
    bufferedTransaction,
    flushWrites: () => writes.forEach((applyWrite) => applyWrite()),
  };
}
