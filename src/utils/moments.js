// A moment in a form is a `date` and a `time`, as this device's clock shows them.
import { clockField, dateField } from '@muster/domain/fields';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';

const FURTHEST_AHEAD = 366 * DAY;

export const momentOf = ({ date, time }) => parseISO(`${date}T${time}`).getTime();

export const momentFields = (moment) => ({
  date: lightFormat(moment, 'yyyy-MM-dd'),
  time: lightFormat(moment, 'HH:mm'),
});

export const comingMomentSchema = Joi.object({
  date: dateField.required().label('Date'),
  time: clockField
    .required()
    .label('Time')
    .custom((time, { state, message }) => {
      const ahead = momentOf({ date: state.ancestors[0].date, time }) - Date.now();
      if (ahead <= 0) return message(t('That time has passed.'));
      return ahead > FURTHEST_AHEAD ? message(t('Choose a time within a year.')) : time;
    }),
});
