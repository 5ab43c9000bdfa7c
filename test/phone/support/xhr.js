const [UNSENT, OPENED, HEADERS_RECEIVED, LOADING, DONE] = [0, 1, 2, 3, 4];

/** An XMLHttpRequest that reports text as it comes, like React Native's. Listeners run over it. */
export const xhrOver = (fetch) =>
  class XMLHttpRequest {
    readyState = UNSENT;
    status = 0;
    responseText = '';
    responseType = '';
    withCredentials = false;
    #request;
    #responseHeaders = new Headers();
    #aborting = new AbortController();

    open(method, url) {
      this.#request = { method, url, headers: {}, signal: this.#aborting.signal };
      this.readyState = OPENED;
    }

    setRequestHeader(name, value) {
      this.#request.headers[name] = value;
    }

    getResponseHeader(name) {
      return this.#responseHeaders.get(name);
    }

    getAllResponseHeaders() {
      return [...this.#responseHeaders].map((header) => `${header.join(': ')}\r\n`).join('');
    }

    abort() {
      this.#aborting.abort();
    }

    send(body) {
      this.#receive(body || undefined)
        // A status of 0 is how this interface reports a broken connection.
        .catch(() => (this.status = 0))
        .then(() => this.#enter(DONE));
    }

    async #receive(body) {
      const { url, ...options } = this.#request;
      const response = await fetch(url, { ...options, body });
      this.status = response.status;
      this.#responseHeaders = response.headers;
      this.#enter(HEADERS_RECEIVED);
      for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
        this.responseText += text;
        this.#enter(LOADING);
      }
    }

    #enter(state) {
      if (this.#aborting.signal.aborted) return;
      this.readyState = state;
      this.onreadystatechange?.();
    }
  };
