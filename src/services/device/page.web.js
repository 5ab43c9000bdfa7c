/** So that the next person to sign in does not land on the last one's screen. */
export const forgetAddress = () => window.history.replaceState(null, '', '/');

/** An open dialog takes the key for itself. */
export function watchEscape(onEscape) {
  const onKeyDown = ({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing && !document.querySelector('[aria-modal]')) onEscape();
  };
  // Text inputs stop key events from bubbling.
  window.addEventListener('keydown', onKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
}

export const keepAppOffline = async () => navigator.serviceWorker?.register('/service-worker.js');
