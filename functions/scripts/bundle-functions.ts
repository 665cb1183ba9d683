import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import manifest from '../package.json';

/** Cloud Build cannot resolve workspace packages, and the other two are ES modules only. */
const BUNDLED_PACKAGE_PATTERN = /^(@shiftlark\/|file-type$|p-map$)/;

/**
 * Bundles `entryPath` into `outputDirectory`, beside a package.json that lists the external
 * packages. The caller disposes of the returned context, or calls `watch` on it.
 */
export async function bundleFunctions({
  entryPath,
  outputDirectory,
}: {
  entryPath: string;
  outputDirectory: string;
}): Promise<BuildContext> {
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(
      ([name]) => !BUNDLED_PACKAGE_PATTERN.test(name),
    ),
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(
      {
        name: 'shiftlark-functions',
        private: true,
        main: 'index.js',
        dependencies,
      },
      null,
      2,
    ),
  );
  const buildContext = await context({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies),
  });
  await buildContext.rebuild();
  return buildContext;
}
