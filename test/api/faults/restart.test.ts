import { defineRestartTests } from './support/restart-tests';

defineRestartTests({ staffCount: 28, leavesLocks: false });
