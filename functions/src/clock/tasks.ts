import type { TaskDefinition } from '../scheduler/tasks';
import { unfinishedEntryTask } from './unfinished-entry-task';

export const clockTasks: TaskDefinition<never>[] = [unfinishedEntryTask];
