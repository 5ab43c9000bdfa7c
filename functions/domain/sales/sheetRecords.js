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

// The first that fits counts, so a denial stands above the word that it denies.
const STAGE_WORDS = {
  lost: /lost|\b(un|d[ie]s|no[nt]?)[ -]?(qu|cu?)alif|dead|junk|perdid|丢|失|不合格|[无没]有?意向/,
  new: /\bnew|open|cold|\b(un|not?|not yet|never|^to|to be|sin|por)[ -]?contact|nuev|新|[未待]联系/,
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

const ZERO = /^\D*0[0.,]*\D*$/;
const THREE_AFTER_A_STOP = /\.\d{3}\D*$/;
const LOCALE_BY_DECIMAL_MARK = { '.': 'en', ',': 'de' };

const localeShownBy = (text) => LOCALE_BY_DECIMAL_MARK[/([.,])\d\d?\D*$/.exec(text)?.[1]];

/** A mark before 3 digits groups thousands, unless the other `texts` of its column have it before their decimals. */
function createAmountReader(texts) {
  const shown = [...new Set(texts.map(localeShownBy))].filter(Boolean);
  const usual = shown.length === 1 ? shown[0] : null;
  return (text, currency) => {
    const locale = localeShownBy(text) ?? usual ?? (THREE_AFTER_A_STOP.test(text) ? 'de' : 'en');
    return ZERO.test(text) ? null : parseAmount(text, locale, currency);
  };
}

function leadFields(cell, read, { readDate, readAmount, settings }) {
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
  const readAmount = createAmountReader(rows.map(({ cell }) => cell('amount')));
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
      ...(isLead && leadFields(cell, read, { readDate, readAmount, settings })),
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
  };
}
