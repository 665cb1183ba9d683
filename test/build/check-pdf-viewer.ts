// Usage: tsx test/build/check-pdf-viewer.ts <output directory of a native `expo export`>
// Runs the exported DOM bundle from a file URL, as the WebView does, against a stub of the native bridge.
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { runScript } from '../../dev/runner/processes';
import { readPagePixel } from '../e2e/support/files';
import { getChromiumLaunchOptions } from '../support/chromium';
import { createScannedPdf } from '../support/documents';

/** Copies the assets of one platform into the flat layout that they have on a device. */
async function installAssets(exportDirectory, directory) {
  const { fileMetadata } = JSON.parse(
    await readFile(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  for (const asset of Object.values(fileMetadata)[0].assets) {
    await cp(
      path.join(exportDirectory, asset.path),
      path.join(directory, `${path.parse(asset.path).name}.${asset.ext}`),
    );
  }
}

function installBridgeStub(base64) {
  const initialProps = {
    props: { zoom: 1 },
    names: ['getBase64', 'requestPassword', 'onEvent'],
  };
  window.viewerEvents = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
    postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      if (data.actionId === 'onEvent') window.viewerEvents.push(data.args[0]);
      const detail = {
        type: '$$native_action_result',
        data: { ...data, result: base64 },
      };
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
}

runScript(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'shiftlark-pdf-viewer-'));
  const { executablePath, args } = getChromiumLaunchOptions();
  // Expo sets allowFileAccessFromFileURLs on the WebView.
  const browser = await chromium.launch({
    executablePath,
    args: [...args, '--allow-file-access-from-files'],
  });
  try {
    await installAssets(process.argv[2], directory);
    const page = await browser.newPage({
      viewport: { width: 390, height: 640 },
      isMobile: true,
    });
    page.on('pageerror', (error) => console.error(error));
    const base64 = (await createScannedPdf()).toString('base64');
    // tsx wraps named functions in a `__name` helper, which the page lacks.
    await page.addInitScript(
      `const __name = (value) => value; (${installBridgeStub})('${base64}')`,
    );
    const htmlName = (await readdir(directory)).find((name) =>
      name.endsWith('.html'),
    );
    await page.goto(pathToFileURL(path.join(directory, htmlName)).href);

    await page.waitForFunction(() => window.viewerEvents.length > 0);
    expect(await page.evaluate(() => window.viewerEvents)).toEqual([
      { type: 'position', pageNumber: 1, pageCount: 1, isAtEnd: true },
    ]);
    expect(await readPagePixel(page)).toEqual([0, 0, 0, 255]);
    console.log('The exported PDF viewer renders a scanned page.');
  } finally {
    await browser.close();
    await rm(directory, { recursive: true });
  }
});
