import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readPublicSettings } from '../src/production/settings';
import { buildRelease } from './build-release';
import {
  loadProjectSettings,
  OUTPUT_DIRECTORY,
  runMain,
  runProgram,
} from './script-support';

runMain(async () => {
  const { project = '' } = parseArgs({
    options: { project: { type: 'string' } },
  }).values;
  const settingsPath = loadProjectSettings(project);
  // A missing setting fails here, before anything is published.
  readPublicSettings();

  await buildRelease();
  // The Firebase CLI reads parameter values from the directory that it deploys.
  await copyFile(
    settingsPath,
    path.join(OUTPUT_DIRECTORY, path.basename(settingsPath)),
  );
  runProgram('firebase', [
    'deploy',
    '--project',
    project,
    '--only',
    'firestore,storage,functions',
  ]);
});
