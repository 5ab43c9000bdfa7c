/** So that the next person to sign in does not land on the last one's screen. */
export const forgetAddress = () => window.history.replaceState(null, '', '/');

/** react-native-web passes no `title` on. */
export const setTooltip = (node, text) => node?.setAttribute('title', text);

/** An open dialog takes the key for itself. */
function watchKey(isWanted, onPress) {
  const onKeyDown = (event) => {
    if (isWanted(event) && !event.isComposing && !document.querySelector('[aria-modal]'))
      onPress(event);
  };
  // Text inputs stop key events from bubbling.
  window.addEventListener('keydown', onKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
}

export const watchEscape = (onEscape) => watchKey(({ key }) => key === 'Escape', onEscape);

export const SEARCH_KEY = navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';

export const watchSearchKey = (onPress) =>
  watchKey(
    ({ key, ctrlKey, metaKey, shiftKey }) =>
      (ctrlKey || metaKey) && !shiftKey && key.toLowerCase() === 'k',
    (event) => {
      event.preventDefault();
      onPress();
    },
  );

const STEPS = { ArrowUp: -1, ArrowDown: 1 };

/** Alt with an arrow steps through the chats, and with Shift too through the unread ones. */
export const watchChatKeys = (onStep) =>
  watchKey(
    ({ key, altKey }) => altKey && key in STEPS,
    (event) => {
      event.preventDefault();
      onStep({ by: STEPS[event.key], onlyUnread: event.shiftKey });
    },
  );

export const keepAppOffline = async () => navigator.serviceWorker?.register('/service-worker.js');

export const hasMouse = () => window.matchMedia('(pointer: fine)').matches;

let pointer = null;
window.addEventListener('pointerdown', ({ x, y }) => (pointer = { x, y }), { capture: true });
window.addEventListener('keydown', () => (pointer = null), { capture: true });

/** Where the pointer was last pressed, or null if a key has been since. */
export const readPointer = () => pointer;

/** Screen readers pick their voice by it, and browsers their glyphs. */
export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

export function bringIntoView(node) {
  node?.scrollIntoView({ block: 'nearest' });
}
