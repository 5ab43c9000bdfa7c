const toSource = (file) => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  mimeType: file.type,
  size: file.size,
});

/** Reports files that are pasted or dropped anywhere on the page. Returns the function that stops it. */
export function watchIncomingFiles({ onFiles, onDragging }) {
  function take(event, { files }) {
    onDragging(false);
    if (files.length === 0) return;
    event.preventDefault();
    onFiles([...files].map(toSource));
  }

  const listeners = {
    // Office programs copy a picture of the cells or words beside the text, and the text is meant.
    paste(event) {
      const { types } = event.clipboardData;
      if (!(types.includes('text/plain') && types.includes('text/html')))
        take(event, event.clipboardData);
    },
    drop: (event) => take(event, event.dataTransfer),
    dragover(event) {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      onDragging(true);
    },
    dragleave: (event) => event.relatedTarget === null && onDragging(false),
  };

  const stopper = new AbortController();
  for (const [type, listener] of Object.entries(listeners))
    window.addEventListener(type, listener, { signal: stopper.signal });
  return () => stopper.abort();
}
