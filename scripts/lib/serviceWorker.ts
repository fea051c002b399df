import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Makes an exported web app open offline. Metro's dev server has no service worker, so edits reload. */
export async function addServiceWorker(folder: string) {
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', '<script src="/sw-register.js" async></script></head>'));
  await writeServiceWorker(folder);
}

export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.*'],
    // This replaces the default, which would skip the fonts and pictures under assets/node_modules.
    globIgnores: ['metadata.json', 'sw-handover.js'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    importScripts: ['/sw-handover.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
