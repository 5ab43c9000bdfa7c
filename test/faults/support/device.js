import { MessageChannel, Worker } from 'node:worker_threads';
import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { appSettings } from '../../../dev/stack/settings.js';
import { answer, asker } from './messages.js';
import { openProxy } from './proxy.js';
import { createStorage } from './storage.js';

/** The app's short timers run this many times as fast, so that its retries fit in a test. */
export const TIMER_SPEED = 5;

export const OFTEN = { intervals: [50], timeout: 120_000 };

/** The app in a thread. `tab(command, ...args)` runs one of the commands in app/main.js. */
function startTab({ bundle, log, storage, state, onFailure, onCrash }) {
  const [commands, disk] = [new MessageChannel(), new MessageChannel()];
  const ports = { commandPort: commands.port2, storagePort: disk.port2 };
  const worker = new Worker(bundle, {
    workerData: { ...state, ...ports, timerSpeed: TIMER_SPEED },
    transferList: Object.values(ports),
    execArgv: [],
    stderr: true,
  });
  worker.on('message', onFailure).on('error', onCrash);
  worker.stderr.on('data', (text) => log.write(text));
  answer(disk.port1, storage.calls);
  return Object.assign(asker(commands.port1), { kill: () => worker.terminate() });
}

/** A member's device: one storage, clock and proxy, shared by its tabs. It starts with one, signed in. */
export async function openDevice(member, { bundle, log, onCrash }) {
  const [proxy, storage] = [await openProxy(), createStorage()];
  const state = { settings: appSettings(proxy.ports), isOnline: true, skew: 0 };
  const tabs = [];
  const failures = [];
  const inEachTab = (...command) => Promise.all(tabs.map((tab) => tab(...command)));

  function addTab() {
    const onFailure = (failure) => failures.push(failure);
    tabs.push(startTab({ bundle, log, storage, state, onFailure, onCrash }));
    return tabs.at(-1);
  }

  async function whenSignedIn(tab) {
    await expect.poll(() => tab('isSignedIn'), OFTEN).toBe(true);
    return tab;
  }

  async function signIn(tab) {
    await tab('signIn', await getAuth().createCustomToken(member.userId));
    await whenSignedIn(tab);
  }

  await signIn(addTab());
  return {
    proxy,
    storage,
    tabs,
    /** Each `{ id, reason }` that any tab ever showed as failed. */
    failures,
    inEachTab,
    signIn,
    openTab: () => whenSignedIn(addTab()),
    /** Ends a tab wherever it is, with no chance to clean up. */
    killTab: (tab) => tabs.splice(tabs.indexOf(tab), 1)[0].kill(),

    /** Takes the proxy's conditions, and `isOnline`, which is what the device believes. */
    setNetwork({ isOnline = true, ...conditions } = {}) {
      proxy.setConditions({ isCutOff: !isOnline, ...conditions });
      state.isOnline = isOnline;
      return inEachTab('setOnline', isOnline);
    },

    setSkew(skew) {
      state.skew = skew;
      return inEachTab('setSkew', skew);
    },

    async close() {
      await Promise.all(tabs.map((tab) => tab.kill()));
      proxy.close();
    },
  };
}
