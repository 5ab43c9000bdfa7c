import { FIELD_KINDS } from '@muster/domain/forms/kinds';
import { LIMITS } from '@muster/domain/limits';
import { say, t } from '@muster/domain/words';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { asTyped, SIGNED_KEYPAD } from '../../services/device/typedNumbers';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import PeopleField from '../common/form/PeopleField';
import SelectField from '../common/form/SelectField';
import TextField from '../common/form/TextField';
import TickField from '../common/form/TickField';
import PhotosField from '../media/PhotosField';
import SignatureField from './SignatureField';

const MOST_LETTERS_AS_CHIPS = 40;

/** The values that a form starts from: blanks, or stored `answers` as they were typed. */
export const typedAnswers = (fields, answers = {}) =>
  Object.fromEntries(
    fields.map(({ id, kind }) => [id, asTyped(answers[id] ?? FIELD_KINDS[kind].blank)]),
  );

function ChoiceAnswer({ options: texts, isRequired, ...field }) {
  const options = [...new Set(texts)].filter(Boolean).map((value) => ({ value, label: value }));
  if (isRequired && texts.join('').length <= MOST_LETTERS_AS_CHIPS)
    return <ChoiceField options={options} {...field} />;
  const none = isRequired ? [] : [{ value: '', label: t('field|No answer') }];
  return <SelectField options={[...none, ...options]} {...field} />;
}

export function AnswerField({ field: { kind, isRequired, options }, currency, ...props }) {
  const people = useActiveMembers();
  const common = { ...props, hint: isRequired ? undefined : t('Optional.') };
  const most = LIMITS.recordPhotos;

  switch (kind) {
    case 'text':
      return <TextField multiline short {...common} />;
    case 'number':
      return <TextField {...SIGNED_KEYPAD} {...common} />;
    case 'amount':
      return <TextField inputMode="decimal" {...common} label={`${props.label} (${currency})`} />;
    case 'date':
      return <DateField {...common} />;
    case 'choice':
      return <ChoiceAnswer options={options} isRequired={isRequired} {...common} />;
    case 'tick':
      return <TickField {...props} />;
    case 'person':
      return (
        <PeopleField
          people={people}
          noneLabel={isRequired ? '' : t('field|No answer')}
          {...common}
        />
      );
    case 'signature':
      return <SignatureField {...common} />;
    default:
      return <PhotosField withFiles={kind === 'file'} most={most} {...props} />;
  }
}

/** The `fields` of a form definition. Their answers are the form's value `name`. */
export default function AnswerFields({ form, name, fields, currency }) {
  return fields.map((field) => (
    <AnswerField
      key={field.id}
      field={field}
      currency={currency}
      form={form}
      name={`${name}.${field.id}`}
      label={say(field.label)}
    />
  ));
}
