import { reloadIfRedeployed } from './redeploy';
import { loadSharedBundle } from './sharedBundle';

/** Code that sign-in does without. `load()` resolves to what `importIt` does, which is then `loaded`. */
export function laterBundle(importIt) {
  const bundle = {
    loaded: null,
    async load() {
      bundle.loaded ??= await loadSharedBundle().then(importIt).catch(reloadIfRedeployed);
      return bundle.loaded;
    },
  };
  return bundle;
}
