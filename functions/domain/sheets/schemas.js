import Joi from 'joi';
import { keyOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { idField } from '../schema.js';
import { t } from '../words.js';
import { ENCODINGS } from './encodings.js';

// Longer than any field may be, so a cell that is cut is still refused.
export const LONGEST_CELL = LIMITS.textLength + 1;

const byNumber = (value) => Joi.object().pattern(/^\d+$/, value);

/**
 * A file, or the `text` of pasted cells, with what was chosen in its preview. `mapping` gives each
 * column's field or null, `edits` are cells by row and column, and `answers` are to the rows' questions.
 */
export const sheetSchema = ({ fields }) =>
  Joi.object({
    fileName: Joi.string().max(255).required(),
    base64: Joi.string().allow(''),
    text: Joi.string(),
    encoding: keyOf(ENCODINGS),
    mapping: Joi.array().items(keyOf(fields).allow(null)),
    edits: byNumber(byNumber(Joi.string().allow('').max(LONGEST_CELL))),
    skippedRows: Joi.array().items(Joi.number()).max(LIMITS.sheetRows),
    answers: byNumber(idField),
  }).xor('base64', 'text');

export function checkSheetSize(byteCount) {
  if (byteCount <= LIMITS.sheetBytes) return;
  const most = LIMITS.sheetBytes / 1024 ** 2;
  throw new Refusal(
    t('A sheet can be at most {most} MB. Remove the columns you do not need.', { most }),
  );
}
