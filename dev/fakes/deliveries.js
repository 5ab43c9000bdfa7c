import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

const EVERYONE = '*';

/** What the fakes were asked to deliver, and how they should behave. Emits `change` with a delivery. */
export class Deliveries extends EventEmitter {
  #all = [];
  #modes = new Map([[EVERYONE, 'deliver']]);

  /** `type` is 'mail', 'sms', 'call' or 'push'. `to` is an address, a number or a member id. */
  add(fields) {
    const delivery = { id: randomUUID(), at: Date.now(), ...fields };
    this.#all.push(delivery);
    this.emit('change', delivery);
    return delivery;
  }

  setStatus(delivery, status) {
    delivery.status = status;
    this.emit('change', delivery);
  }

  list(to) {
    return to ? this.#all.filter((delivery) => delivery.to === to) : this.#all;
  }

  /** 'deliver', 'fail' (taken, then reported as failed) or 'outage' (not taken at all). */
  modeFor(to = EVERYONE) {
    return this.#modes.get(to) ?? this.#modes.get(EVERYONE);
  }

  setMode(mode, to = EVERYONE) {
    this.#modes.set(to, mode);
  }
}
