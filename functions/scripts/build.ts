import { buildRelease } from './build-release';
import { runMain } from './script-support';

runMain(buildRelease);
