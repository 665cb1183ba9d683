// Serves the API in a child process, and sends its URL and each email to the parent.
import { promisify } from 'node:util';
import { startTestServer } from '../../../support/test-server';

const sendToParent = promisify(process.send.bind(process));
const pendingPromise = new Promise(() => undefined);

/** From commit number `commitCount`, no transaction returns to its handler, and the parent is asked for SIGKILL. */
function interruptTransactions(firestore, { commitCount, leavesLocks }) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let remainingCommitCount = commitCount;
  let openTransactionCount = 0;
  firestore.runTransaction = async (...parameters) => {
    if (remainingCommitCount <= 0) return pendingPromise;
    openTransactionCount += 1;
    const result = await runTransaction(...parameters).finally(() => {
      openTransactionCount -= 1;
    });
    if (--remainingCommitCount > 0) return result;
    if (leavesLocks || openTransactionCount === 0)
      await sendToParent({ isKillRequest: true });
    return pendingPromise;
  };
}

async function serveApi({ databaseId, interruption }) {
  const { dependencies, functionsUrl } = await startTestServer({ databaseId });
  if (interruption) interruptTransactions(dependencies.firestore, interruption);
  dependencies.mailer.sendMail = (email) => sendToParent({ email });
  await sendToParent({ functionsUrl });
}

process.on('disconnect', () => process.exit());
void serveApi(JSON.parse(process.argv[2]));
