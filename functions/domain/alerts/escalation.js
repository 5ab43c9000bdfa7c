import { MINUTE } from '../time.js';

export const MINUTES_PER_STEP = 3;

export const otherChannel = (channel) => (channel === 'sms' ? 'call' : 'sms');

/**
 * What an unconfirmed alert does next: 'otherChannel', and then 'manager'. `nextObstacle` is a reason,
 * known beforehand, why the other channel will fail.
 */
export const stepAfter = (time, nextStep, nextObstacle = null) => ({
  nextStep,
  nextObstacle,
  nextStepAt: time + MINUTES_PER_STEP * MINUTE,
});

export const NO_NEXT_STEP = { nextStep: null, nextStepAt: null, nextObstacle: null };
