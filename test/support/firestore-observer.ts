import { recordQuery } from './index-coverage';

const GRPC_STATUS_OK = 0;
const GRPC_STATUS_ABORTED = 10;

/** For a transaction that lost a conflict, production returns ABORTED, which the SDK retries; the emulator can return INVALID_ARGUMENT. */
function translateContentionError(error) {
  if (error.message.includes('Transaction is invalid or closed'))
    error.code = GRPC_STATUS_ABORTED;
}

/** Counts the billed operations of a Firestore client at the gRPC layer, and records each query's shape. */
export function observeFirestore(firestore) {
  const totals = { readCount: 0, writeCount: 0 };

  function observeCall({ methodDefinition, argument, call }) {
    const method = methodDefinition.path.split('/').at(-1);
    const callTotals = { readCount: 0, writeCount: 0 };
    function addCount(name, count) {
      callTotals[name] += count;
      totals[name] += count;
    }
    // A call that fails is not counted; the SDK's retry of it is.
    call.on('status', ({ code }) => {
      if (code === GRPC_STATUS_OK) return;
      totals.readCount -= callTotals.readCount;
      totals.writeCount -= callTotals.writeCount;
    });

    if (method === 'Commit' || method === 'BatchWrite')
      addCount('writeCount', argument.writes?.length ?? 0);
    if (method === 'BatchGetDocuments')
      addCount('readCount', argument.documents.length);
    if (method === 'RunAggregationQuery') {
      const { structuredQuery, aggregations } =
        argument.structuredAggregationQuery;
      recordQuery(structuredQuery, aggregations);
      addCount('readCount', 1);
    }
    if (method === 'RunQuery') {
      recordQuery(argument.structuredQuery);
      // An empty query is billed as one read.
      addCount('readCount', 1);
      let documentCount = 0;
      call.on('data', ({ document }) => {
        if (document && ++documentCount > 1) addCount('readCount', 1);
      });
    }
  }

  firestore.settings({
    'grpc.callInvocationTransformer': (callProperties) => {
      observeCall(callProperties);
      callProperties.call.on('error', translateContentionError);
      return callProperties;
    },
  });

  return async function countOperations(operation) {
    const initialTotals = { ...totals };
    const result = await operation();
    return {
      result,
      readCount: totals.readCount - initialTotals.readCount,
      writeCount: totals.writeCount - initialTotals.writeCount,
    };
  };
}
