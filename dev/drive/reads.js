/** Makes a page note each document that Firestore sends it. Call it before the page loads. */
export const countReads = (page) =>
  page.addInitScript(() => {
    const DOCUMENT =
      /"name":\s*"projects\/[^"]*\/documents\/(?<path>[^"]+)".*?"updateTime":\s*"(?<version>[^"]+)"(\s*},\s*"targetIds":\s*\[(?<listeners>[^\]]+)\])?/gs;
    const heard = new Set();
    const plainFetch = window.fetch;
    Object.assign(window, { documentsRead: [], listenersAnswered: [], emptyAnswers: [] });

    // At each change, the emulator sends a listener its whole page again. Firestore bills what changed.
    function count({ path, version, listeners }) {
      const key = [path, version, listeners].join();
      if (heard.has(key)) return;
      window.documentsRead.push(path);
      if (!listeners) return;
      heard.add(key);
      for (const id of listeners.split(','))
        window.listenersAnswered.push({ id: Number(id), path });
    }

    async function note(response) {
      let unread = '';
      let isEmpty = !response.url.includes('/Listen/');
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        unread += text;
        let end = 0;
        for (const match of unread.matchAll(DOCUMENT)) {
          count(match.groups);
          isEmpty = false;
          end = match.index + match[0].length;
        }
        unread = unread.slice(end);
      }
      if (isEmpty) window.emptyAnswers.push(response.url);
    }

    window.fetch = async (...args) => {
      const response = await plainFetch(...args);
      if (/\/Listen\/|:(runQuery|runAggregationQuery|batchGet)/.test(response.url))
        note(response.clone()).catch(console.warn);
      return response;
    };
  });

/** How many documents of a collection, or of any, the page has read since it loaded. */
export const documentsRead = (page, collection) =>
  page.evaluate(
    (name) =>
      window.documentsRead.filter((path) => !name || path.split('/').at(-2) === name).length,
    collection,
  );
