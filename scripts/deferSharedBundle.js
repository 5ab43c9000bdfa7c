import { readFile, writeFile } from 'node:fs/promises';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

// Someone who is signed in needs it for their first screen, so it is fetched beside the first bundle.
const mention = (address) => `<link id="shared-bundle" as="script" href="${address}" />
<script>
  if (Object.keys(localStorage).some((key) => key.endsWith('/device/identity')))
    document.getElementById('shared-bundle').rel = 'preload';
</script>`;

/**
 * Expo puts what later bundles share into one script, which the page loads before all else. That is
 * the whole shell, and sign-in needs none of it. So the app loads it instead, by `loadSharedBundle`.
 */
export async function deferSharedBundle(pageFile) {
  const page = await readFile(pageFile, 'utf8');
  const [tag, address] = page.match(SHARED_SCRIPT) ?? [];
  if (!tag) throw new Error(`${pageFile} names no shared bundle.`);
  await writeFile(pageFile, page.replace(tag, mention(address)));
}
