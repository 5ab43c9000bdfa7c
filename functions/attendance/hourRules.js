import { obstacleToVersion, withVersion } from '@muster/domain/attendance/hourRules';
import { hourRulesSchema } from '@muster/domain/attendance/schemas';
import { dateWords } from '@muster/domain/calendar';
import { Refusal } from '@muster/domain/refusal';
import { msg } from '@muster/domain/words';
import { orgAction } from '../directory/orgAction.js';
import { fetchRow } from '../platform/database.js';

export const saveHourRules = orgAction(
  hourRulesSchema,
  async ({ input, company, transaction, log }) => {
    const before = await fetchRow(company, transaction);
    const obstacle = obstacleToVersion(input, before);
    if (obstacle) throw new Refusal(obstacle, { field: 'since' });

    transaction.update(company, { hourRules: withVersion(input, before.hourRules) });
    log(
      msg('Changed the rules for breaks and overtime from {date}', {
        date: dateWords(input.since),
      }),
    );
  },
);
