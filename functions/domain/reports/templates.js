// A template is `{ name, type, audience, questions, readerIds, repeat, dueTime }`. A report keeps its
// `form`: the version of the template that it was filled in.
import { isInAudience } from '../directory/audience.js';
import { pick } from '../edits.js';

/** A member's template for a type of report, by their audience `keys`. Of several, the newest. */
export const templateFor = (type, keys, templates) =>
  templates
    .filter(
      (template) =>
        template.isOn && template.type === type && isInAudience(template.audience, keys),
    )
    .sort((a, b) => b.createdAt - a.createdAt)[0];

export const formOf = (template) =>
  pick(template, ['id', 'version', 'name', 'questions', 'readerIds', 'currency']);

/** Everyone who gets a report. Search needs them as a map too. */
export function readBy({ recipientId, copiedIds = [], form }) {
  const readerIds = [...new Set([recipientId, ...copiedIds, ...(form?.readerIds ?? [])])];
  return { readerIds, readers: Object.fromEntries(readerIds.map((id) => [id, true])) };
}

/** A report that has only text, photos and clips, and one recipient. */
export const plainReport = (report) => ({
  form: null,
  answers: {},
  mediaUrls: [],
  ...readBy(report),
});
