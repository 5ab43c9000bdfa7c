import { EventEmitter, setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { format } from 'node:util';
import { createContext, runInContext } from 'node:vm';
import { ports } from '../../../dev/drive/backend.js';
import { appSettings } from '../../../dev/stack/settings.js';
import { fromRoot } from '../../../scripts/paths.js';
import { xhrOver } from './xhr.js';

const AS_HERMES = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat };
  if (hardware.platform === 'ios') delete Intl.NumberFormat.prototype.formatToParts;
`;

/** Timers that fall silent when the app is killed. */
function timersUntil(killed) {
  const guarded =
    (start) =>
    (work, delay, ...args) =>
      Number(start(() => killed.aborted || work(...args), delay).unref());
  const later = guarded(setTimeout);
  return {
    setTimeout: later,
    setInterval: guarded(setInterval),
    setImmediate: (work) => later(work),
    requestAnimationFrame: (work) => later(work, 16),
    clearTimeout,
    clearInterval,
    clearImmediate: clearTimeout,
    cancelAnimationFrame: clearTimeout,
    queueMicrotask,
  };
}

/**
 * A phone whose storage outlives its app. `start()` runs the bundle afresh with only the globals
 * that React Native has, and returns what test/phone/app/main.js offers.
 */
export function newPhone({ platform, script, log }) {
  const network = Object.assign(new EventEmitter(), { isConnected: true });
  const hardware = {
    platform,
    network,
    crypto,
    settings: appSettings(ports),
    storage: new Map(),
    files: new Map(),
    readAsset: ({ name, type }) =>
      readFileSync(fromRoot('node_modules', '.trimmed', `${name}.${type}`), 'utf8'),
  };
  const write = (...parts) => log.push(format(...parts));
  let [life, connections] = [new AbortController(), new AbortController()];

  function breakConnections() {
    connections.abort(new TypeError('Network request failed'));
    connections = new AbortController();
    setMaxListeners(0, connections.signal);
  }

  const fetchUntil =
    (killed) =>
    async (url, { signal, ...options } = {}) => {
      if (killed.aborted || !network.isConnected) throw new TypeError('Network request failed');
      const signals = [connections.signal, signal].filter(Boolean);
      // The emulators drop idle connections, which a pooled request can meet half way.
      const headers = { ...options.headers, connection: 'close' };
      return fetch(String(url), { ...options, headers, signal: AbortSignal.any(signals) });
    };

  function kill() {
    life.abort();
    breakConnections();
    network.removeAllListeners();
  }

  function start() {
    kill();
    life = new AbortController();
    hardware.fetch = fetchUntil(life.signal);
    const context = createContext({
      ...timersUntil(life.signal),
      ...{ AbortController, AbortSignal, Blob, FormData, Headers, Request, Response },
      ...{ atob, btoa, performance, TextEncoder },
      XMLHttpRequest: xhrOver(hardware.fetch),
      console: { debug: write, log: write, info: write, warn: write, error: write },
      navigator: { product: 'ReactNative' },
      hardware,
    });
    runInContext(AS_HERMES, context);
    script.runInContext(context);
    return context.app;
  }

  function setOnline(isConnected) {
    if (!isConnected) breakConnections();
    network.isConnected = isConnected;
    network.emit('change', { isConnected });
  }

  const hasStored = (text) =>
    [...hardware.storage.values(), ...hardware.files.values()].some((content) =>
      Buffer.from(content).includes(text),
    );

  return { start, kill, setOnline, hasStored };
}
