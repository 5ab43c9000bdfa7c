/** Makes a page note each document that Firestore sends it. Call it before the page loads. */
export const countReads = (page) =>
  page.addInitScript(() => {
    const DOCUMENT_NAME = /"name":\s*"projects\/[^"]*\/documents\/([^"]+)"/g;
    const plainFetch = window.fetch;
    window.documentsRead = [];

    async function note(response) {
      let unread = '';
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        unread += text;
        let end = Math.max(unread.length - 500, 0);
        for (const match of unread.matchAll(DOCUMENT_NAME)) {
          window.documentsRead.push(match[1]);
          end = Math.max(end, match.index + match[0].length);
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

/** How many documents of a collection the page has read since it loaded. */
export const documentsRead = (page, collection) =>
  page.evaluate(
    (name) => window.documentsRead.filter((path) => path.split('/').at(-2) === name).length,
    collection,
  );
