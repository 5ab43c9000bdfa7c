import { say } from './words.js';

/**
 * A "no" that trying again will not change, worded for the person who asked.
 * `code` is a Cloud Functions error code, and `field` names the input to show it beside.
 */
export class Refusal extends Error {
  constructor(message, { code = 'failed-precondition', field = null } = {}) {
    super(say(message));
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}
