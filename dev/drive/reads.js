/** Makes a page note each document that Firestore sends it. Call it before the page loads. */
export const countReads = (page) =>
  page.addInitScript(() => {
    const DOCUMENT =
      /"name":\s*"projects\/[^"]*\/documents\/(?<path>[^"]+)".*?"updateTime":\s*"(?<version>[^"]+)"(\s*},\s*"targetIds":\s*\[(?<listeners>[^\]]+)\])?/gs;
    const heard = new Set();
    const plainFetch = window.fetch;
    window.documentsRead = [];

    // At each change, the emulator sends a listener its whole page again. Firestore bills what changed.
    function count({ path, version, listeners }) {
      const key = [path, version, listeners].join();
      if (!heard.has(key)) window.documentsRead.push(path);
      if (listeners) heard.add(key);
    }

    async function note(response) {
      let unread = '';
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        unread += text;
        let end = 0;
        for (const match of unread.matchAll(DOCUMENT)) {
          count(match.groups);
          end = match.index + match[0].length;
        }
        unread = unread.slice(end);
      }
    }

    window.fetch = async (...args) => {
      const response = await plainFetch(...args);
      if (/\/Listen\/|:(runQuery|batchGet)/.test(response.url))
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
