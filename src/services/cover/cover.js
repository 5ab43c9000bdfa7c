import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { callItem } from '../outbox/calls';

// The server may text or call the next people before it answers.
const WHILE_DIALLING = { timeLimit: MINUTE };

export const coverPathOf = ({ companyId, collection }) => companyPath(companyId, collection);

/** The user's 'sickCalls' or 'shiftOffers', or the 'covers' that they lead, for shifts that have yet to end. */
export function watchComing(params, listener) {
  const side = params.collection === 'covers' ? 'leadId' : 'memberId';
  return watchQuery(
    {
      path: coverPathOf(params),
      where: [
        [side, '==', params.memberId],
        ['endAt', '>', Date.now()],
      ],
      orderBy: [['endAt', 'asc']],
    },
    listener,
  );
}

export const sickCall = ({ companyId, memberId, date, endAt }) =>
  callItem(
    'cover.callInSick',
    companyPath(companyId, 'sickCalls', `${memberId}_${date}`),
    {},
    { date },
    { fields: { date, endAt } },
  );

export const answerOffer = (input) => call('cover.answerOffer', input, WHILE_DIALLING);

export const decideCover = (input) => call('cover.decide', input, WHILE_DIALLING);

export const takeOverCover = (coverId) => call('cover.takeOver', { coverId });

export const saveWishes = (wishes) => call('cover.saveWishes', wishes);
