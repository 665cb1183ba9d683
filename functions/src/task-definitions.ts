import { clockTasks } from './clock/tasks';
import { documentsTasks } from './documents/tasks';
import { leaveTasks } from './leave/tasks';
import { rotaTasks } from './rota/tasks';

export const taskDefinitions = [
  ...clockTasks,
  ...documentsTasks,
  ...leaveTasks,
  ...rotaTasks,
];
