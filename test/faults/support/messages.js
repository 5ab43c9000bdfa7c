// Calls between threads.

/** Answers what `asker` sends from the other end of the port. */
export function answer(port, handlers) {
  port.on('message', async ({ id, name, args }) => {
    try {
      port.postMessage({ id, result: await handlers[name](...args) });
    } catch (error) {
      port.postMessage({ id, problem: error.message });
    }
  });
}

/** Returns `ask(name, ...args)`. What is unanswered when the port closes is rejected. */
export function asker(port) {
  const waiting = new Map();
  let lastId = 0;
  let isClosed = false;

  function settle({ id, result, problem }) {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (problem) reject(new Error(problem));
    else resolve(result);
  }

  function abandon() {
    isClosed = true;
    for (const id of waiting.keys()) settle({ id, problem: 'The app has ended.' });
  }
  port.on('message', settle).on('close', abandon);

  return (name, ...args) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      if (isClosed) abandon();
      else port.postMessage({ id: lastId, name, args });
    });
}
