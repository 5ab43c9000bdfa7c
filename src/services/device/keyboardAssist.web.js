const CONTROLS = 'input, textarea, [tabindex="0"]';
const CHOICES = 'div[role=radio], div[role=checkbox], div[role=tab]';
const TAKES_ARROWS = 'input, textarea, [role=slider]';
const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };
const TRAIL_LENGTH = 200;

const isShown = (element) =>
  element.getClientRects().length > 0 &&
  !element.closest('[data-covered=true]') &&
  getComputedStyle(element).visibility === 'visible';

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

/** Moves to the row above or below in a table, and opens that row in a list beside its record. */
function stepThroughRows(event) {
  const step = ARROW_STEPS[event.key];
  if (!step || event.target.matches(TAKES_ARROWS) || document.querySelector('[aria-modal]')) return;

  const table = [...document.querySelectorAll('[role=table]')].find(isShown);
  const list = table ?? document.querySelector('[data-testid=records]');
  const from = list?.querySelector(`[data-row]${table ? ':focus-within' : '[aria-current=true]'}`);
  const index = from ? Number(from.dataset.row) + step : 0;
  const next = list?.querySelector(`[data-row="${index}"] [tabindex="0"]`);
  if (!next) return;
  event.preventDefault();
  next.focus();
  if (!table) next.click();
}

/**
 * What react-native-web leaves out for someone without a mouse: Space picks a choice, arrows step
 * through rows, and the focus follows screens and dialogs. Returns the function that stops it.
 */
export function assistKeyboard(watchNavigation) {
  let trail = [];
  let isByKeyboard = false;

  function onKeyDown(event) {
    isByKeyboard = true;
    stepThroughRows(event);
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
