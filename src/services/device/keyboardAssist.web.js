const CONTROLS = 'input, textarea, [tabindex="0"]';
const CHOICES = 'div[role=radio], div[role=checkbox], div[role=tab]';
const TAKES_ARROWS = 'input, textarea, [role=slider]';
const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };
const TRAIL_LENGTH = 200;

const isShown = (element) =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

/** Into the top dialog, else the open screen, else anywhere: where it last was, or to the start. */
function placeFocus(trail) {
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const screen = document.querySelector('main:not(:has([data-testid=home]))');
  for (const area of [dialog, screen, document.body].filter(Boolean)) {
    const earlier = trail.filter((element) => area.contains(element));
    const target = [...earlier, ...area.querySelectorAll(CONTROLS)].find(isShown);
    if (target) return target.focus();
  }
}

/** Opens the row above or below the open one, in a list that stands beside its record. */
function stepThroughRecords(event) {
  const list = document.querySelector('[data-testid=records]');
  const step = ARROW_STEPS[event.key];
  if (
    !list ||
    !step ||
    event.target.matches(TAKES_ARROWS) ||
    document.querySelector('[aria-modal]')
  )
    return;

  const index = Number(list.querySelector('[data-row][aria-current=true]')?.dataset.row ?? -step);
  const next = list.querySelector(`[data-row="${index + step}"] [tabindex="0"]`);
  if (!next) return;
  event.preventDefault();
  next.focus();
  next.click();
}

/**
 * What react-native-web leaves out for someone without a mouse: Space picks a choice, arrows
 * step through records, and the focus
 * follows screens and dialogs as they open and close. Returns the function that stops it.
 */
export function assistKeyboard(watchNavigation) {
  let trail = [];
  let isByKeyboard = false;

  function onKeyDown(event) {
    isByKeyboard = true;
    stepThroughRecords(event);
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
