import { join } from 'node:path';
import { run } from './command.js';
import { compressFolder } from './compress.js';
import { deferSharedBundle } from './deferSharedBundle.js';

export const runExpo = (args, env = {}) =>
  run('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });

/** The production web build, with a service worker so that it opens offline too. */
export async function exportWeb(folder) {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  await deferSharedBundle(join(folder, 'index.html'));
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ico}', '**/PublicSans-latin.*.woff2'],
    globIgnores: ['**/heic-to-*.js', '**/{compact,emoji}-*.js'],
    // These names hold a hash, so the browser's own copies will do, and nothing is fetched twice.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    swDest: join(folder, 'service-worker.js'),
  });
  warnings.forEach((warning) => console.warn(warning));
  await compressFolder(folder);
}
