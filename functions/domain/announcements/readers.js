import { indexById } from '../lists.js';
import { hasConfirmed } from './announcement.js';

/**
 * Everyone who was asked, as `{ id, isLater, stage, reader }`, where a stage is 'confirmed', 'read' or
 * 'unread'. The `roll` keeps those who entered the audience later apart, so that they rewrite no total.
 */
export function readershipOf(announcement, { askedIds = [], laterIds = [] } = {}, readers) {
  const readIds = new Set(readers.flatMap(({ readBy }) => readBy));
  const byId = indexById(readers);
  return [...askedIds, ...laterIds].map((id, index) => {
    const reader = byId.get(id);
    const stage = readIds.has(id) ? 'read' : 'unread';
    return {
      id,
      isLater: index >= askedIds.length,
      reader,
      stage: hasConfirmed(announcement, reader) ? 'confirmed' : stage,
    };
  });
}

export const isWaitedFor = ({ mustConfirm }, { stage }) =>
  mustConfirm ? stage !== 'confirmed' : stage === 'unread';
