import { nameIn, phoneAsTyped } from '../admin/staffPerson.js';
import { currencyField } from '../fields.js';
import { parseAmount } from '../money.js';
import { Refusal } from '../refusal.js';
import { validate } from '../schema.js';
import { createDateReader } from '../sheets/dates.js';
import { inField } from '../sheets/rows.js';
import { fold } from '../text.js';
import { say, t } from '../words.js';
import { LEAD_STAGES } from './kinds.js';
import { customerSchema, leadSchema, lostSchema, nextStepSchema } from './schemas.js';

const ADDRESS_PARTS = ['address', 'secondAddress', 'city', 'region', 'postcode', 'country'];

const STAGE_WORDS = {
  lost: /lost|(un|dis|not )qualif|dead|junk|perdid|丢|失/,
  new: /new|open|cold|not contacted|nuev|新/,
  contacted: /contact|working|progress|warm|联系/,
  qualified: /qualif|proposal|quot|negotia|hot|c(u)?alific|合格|意向/,
};

function readStage(text) {
  const stages = Object.keys(STAGE_WORDS);
  const labelOf = (stage) => say(LEAD_STAGES[stage].label);
  const stage =
    stages.find((each) => fold(labelOf(each)) === fold(text)) ??
    stages.find((each) => STAGE_WORDS[each].test(fold(text)));
  if (stage) return stage;
  throw new Refusal(
    t('“{text}” is none of {stages}. Import those who have bought as customers.', {
      text,
      stages: stages.map(labelOf),
    }),
  );
}

/** An amount has at most 2 decimals, so a comma before fewer than 3 digits, or a stop before 3, tells how it is written. */
function readAmount(text, currency) {
  if (/^\D*0[0.,]*\D*$/.test(text)) return null;
  return parseAmount(text, /(,\d\d?|\.\d{3})\D*$/.test(text) ? 'de' : 'en', currency);
}

function leadFields(cell, read, { readDate, settings }) {
  const currency = read('currency', (text) => validate(currencyField, text)) ?? settings.currency;
  const amount = read('amount', (text) => readAmount(text, currency));
  const nextDate = read('nextDate', readDate);
  const step = { nextStep: cell('nextStep') || t('Follow up'), nextDate };
  return {
    stage: read('stage', readStage),
    ...(amount && { amount, currency }),
    ...validate(lostSchema, { lostReason: cell('lostReason') }),
    ...((nextDate || cell('nextStep')) && validate(nextStepSchema, step)),
  };
}

/** Returns a function that gives the fields which a row's `cell` fills in, and no empty ones. */
export function createRecordReader(collection, rows, settings) {
  const readDate = createDateReader(rows.map(({ cell }) => cell('nextDate')));
  const context = { country: settings.country };

  return (cell) => {
    const read = (field, parse) =>
      cell(field) ? inField(field, () => parse(cell(field))) : undefined;
    const isLead = collection === 'leads';
    const schema = isLead ? leadSchema : customerSchema;
    const [phoneField, sparePhone] = cell('phone')
      ? ['phone', cell('secondPhone')]
      : ['secondPhone'];
    const name = nameIn(cell);
    const typed = {
      name: name || cell('company'),
      company: name && cell('company'),
      email: cell('email'),
      note: [cell('note'), sparePhone].filter(Boolean).join('\n'),
      ...(isLead
        ? { source: cell('source') }
        : { address: ADDRESS_PARTS.map(cell).filter(Boolean).join(', ') }),
    };
    const fields = {
      ...validate(schema, typed),
      phone: read(phoneField, (text) =>
        validate(schema.extract('phone'), phoneAsTyped(text), context),
      ),
      ...(isLead && leadFields(cell, read, { readDate, settings })),
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
  };
}
