const CONTROLS = 'input, textarea, [tabindex="0"]';
const CHOICES = 'div[role=radio], div[role=checkbox], div[role=tab]';
const TRAIL_LENGTH = 200;

const isShown = (element) =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

/** Into the top dialog, else the open screen, else anywhere: where it last was, or to the start. */
function placeFocus(trail) {
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  for (const area of [dialog, document.querySelector('main'), document.body].filter(Boolean)) {
    const earlier = trail.filter((element) => area.contains(element));
    const target = [...earlier, ...area.querySelectorAll(CONTROLS)].find(isShown);
    if (target) return target.focus();
  }
}

/**
 * What react-native-web leaves out for someone without a mouse: Space picks a choice, and the focus
 * follows screens and dialogs as they open and close. Returns the function that stops it.
 */
export function assistKeyboard(watchNavigation) {
  let trail = [];
  let isByKeyboard = false;

  function onKeyDown(event) {
    isByKeyboard = true;
    if (event.key !== ' ' || !event.target.matches(CHOICES)) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  }
  const remember = ({ target }) => (trail = [target, ...trail].slice(0, TRAIL_LENGTH));
  function follow() {
    trail = trail.filter((element) => element.isConnected);
    if (isByKeyboard) requestAnimationFrame(() => placeFocus(trail));
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('pointerdown', () => (isByKeyboard = false), options);
  window.addEventListener('focusin', remember, options);
  // Each dialog is a child of the body.
  const dialogs = new MutationObserver(follow);
  dialogs.observe(document.body, { childList: true });
  const stopWatching = watchNavigation(follow);

  return () => {
    listening.abort();
    dialogs.disconnect();
    stopWatching();
  };
}
