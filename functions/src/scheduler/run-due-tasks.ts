import type { Org } from '@shiftlark/domain/org';
import { addMinutes } from '@shiftlark/domain/time';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { createOrgContext, type Dependencies } from '../context';
import type { TaskRecord } from '../db/collections/core';
import { createOrgDatabase } from '../db/org-database';
import { findRecord, getRecord } from '../db/read';
import type { TaskDefinition } from './tasks';

const BATCH_SIZE = 200;
const MAX_BATCH_COUNT = 100;
const TASK_CONCURRENCY = 20;
const RETRY_DELAY_MIN = 5;

/** Runs the due tasks of every organisation and returns their count. A failed task is postponed and blocks no other. */
export async function runDueTasks(
  dependencies: Dependencies,
  definitions: TaskDefinition<never>[],
): Promise<number> {
  const { firestore } = dependencies;
  const startedAt = dependencies.getCurrentTime();
  const orgPromises = new Map<string, Promise<Org>>();

  function getOrg(orgId: string): Promise<Org> {
    const promise =
      orgPromises.get(orgId) ??
      getRecord(createOrgDatabase(firestore, orgId).org, () => true);
    orgPromises.set(orgId, promise);
    return promise;
  }

  function runTask(
    reference: DocumentReference<TaskRecord, TaskRecord>,
  ): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      // An overlapping run may have completed or rescheduled the task since the query.
      const task = await findRecord(reference, transaction);
      if (!task || task.dueAt > startedAt) return;
      const definition = definitions.find(({ kind }) => kind === task.kind);
      if (!definition)
        throw new Error(`No task definition has kind "${task.kind}"`);
      const context = createOrgContext(dependencies, await getOrg(task.orgId));
      const result = await definition.runTask(
        context,
        transaction,
        task.payload as never,
      );
      if (result) transaction.update(reference, { dueAt: result.dueAt });
      else transaction.delete(reference);
    });
  }

  const dueQuery = firestore
    .collectionGroup('tasks')
    .where('dueAt', '<=', startedAt)
    .orderBy('dueAt')
    .limit(BATCH_SIZE) as Query<TaskRecord, TaskRecord>;

  let taskCount = 0;
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const { docs } = await dueQuery.get();
    await pMap(
      docs,
      ({ ref }) =>
        runTask(ref).catch(async (error: unknown) => {
          logger.error(`Task ${ref.path} failed`, error);
          await Promise.allSettled([
            ref.update({ dueAt: addMinutes(startedAt, RETRY_DELAY_MIN) }),
          ]);
        }),
      { concurrency: TASK_CONCURRENCY },
    );
    taskCount += docs.length;
    if (docs.length < BATCH_SIZE) break;
  }
  return taskCount;
}
