import { once } from '../../utils/once';

const runScript = (src) =>
  new Promise((resolve, reject) => {
    const onerror = () => reject(new Error(`${src} did not load.`));
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror }),
    );
  });

/** The code that the later bundles share. `scripts/deferSharedBundle.js` names it in the page. */
export const loadSharedBundle = once(async () => {
  // Expo's dev server makes no such bundle.
  const link = document.getElementById('shared-bundle');
  if (link) await runScript(link.href);
});
