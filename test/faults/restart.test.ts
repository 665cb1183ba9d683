import { defineRestartTests } from '../api/faults/support/restart-tests';

defineRestartTests({ staffCount: 500, leavesLocks: true });
