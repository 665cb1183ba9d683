import type { TaskDefinition } from '../scheduler/tasks';
import { shiftReminderTask } from './shift-reminder';

export const rotaTasks: TaskDefinition<never>[] = [shiftReminderTask];
