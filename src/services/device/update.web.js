import { msg } from '@muster/domain/words';

export const HOW_TO_UPDATE = msg(
  'This page reloads by itself as soon as the new version is there.',
);

const scriptsOf = (page) => [...page.scripts].map((script) => script.getAttribute('src'));

const untilSettled = (worker) =>
  new Promise((resolve) => {
    const check = () => ['activated', 'redundant'].includes(worker.state) && resolve();
    worker.addEventListener('statechange', check);
  });

/** Reloads if the host has another build than this page. So it never reloads in a loop. */
export async function loadNewerBuild() {
  // The service worker answers for index.html, and must have the new one first.
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const arriving = registration?.installing ?? registration?.waiting;
  if (arriving) await untilSettled(arriving);

  const response = await fetch('/index.html', { cache: 'no-cache' });
  const hosted = new DOMParser().parseFromString(await response.text(), 'text/html');
  const isOther = scriptsOf(hosted).some((source) => !scriptsOf(document).includes(source));
  if (response.ok && isOther) window.location.reload();
}
