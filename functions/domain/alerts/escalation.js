import { MINUTE } from '../time.js';

export const MINUTES_PER_STEP = 3;

export const otherChannel = (channel) => (channel === 'sms' ? 'call' : 'sms');

/** What an unconfirmed alert does next: 'otherChannel', and then 'manager'. */
export const stepAfter = (time, nextStep) => ({
  nextStep,
  nextStepAt: time + MINUTES_PER_STEP * MINUTE,
});

export const NO_NEXT_STEP = { nextStep: null, nextStepAt: null };
