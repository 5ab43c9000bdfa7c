// An offer is apart from its cover, so that whoever gets it learns neither who is absent nor who else was asked.
import { isAnswerable } from '@muster/domain/cover/cover';
import { dayWords } from '@muster/domain/rota/slots';
import { msg } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { fetchRow, fetchRows, stored } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';

export const coversOf = (company) => company.collection('covers');

export const offerRef = (company, coverId, memberId) =>
  company.collection('shiftOffers').doc(`${coverId}_${memberId}`);

export const coverPath = ({ id }) => `/covers/${id}`;

export const offerPath = ({ id }) => `/offers/${id}`;

export const shiftOf = ({ date, slot }) => ({ date, slot });

export const shiftWords = ({ date, slot }) => dayWords(date, [slot]);

export const coverJob = (company, coverId, dueAt = Date.now()) => ({
  companyId: company.id,
  kind: 'advanceCover',
  key: coverId,
  dueAt,
  data: { coverId },
});

/** The cover with its `offers`, or null. */
export async function fetchCover(company, coverId, transaction) {
  const [cover, offers] = await Promise.all([
    fetchRow(coversOf(company).doc(coverId), transaction),
    fetchRows(company.collection('shiftOffers').where('coverId', '==', coverId), transaction),
  ]);
  return cover && { ...cover, offers };
}

/** Each of `events` is `{ event, memberId }`, and may have a `problem`. */
export function changeCover(writer, company, cover, { events = [], ...fields }, at = Date.now()) {
  const history = [...cover.history, ...events.map((step) => ({ ...step, at }))];
  writer.update(coversOf(company).doc(cover.id), stored({ ...fields, history }));
}

export function tell(writer, company, cover, memberIds, { title, ...notice }) {
  if (memberIds.length === 0) return;
  const key = `cover-${cover.id}-${cover.history.length}-${title.id}`;
  notify(writer, {
    companyId: company.id,
    key,
    memberIds,
    kind: 'shifts',
    title,
    body: shiftWords(cover),
    path: offerPath(cover),
    ...notice,
  });
}

export const tellLead = (writer, company, cover, title, more) =>
  tell(writer, company, cover, [cover.leadId], { title, path: coverPath(cover), ...more });

function tellGone(writer, company, cover, memberIds) {
  const title = msg('The shift that you were offered has gone');
  tell(writer, company, cover, memberIds, {
    title,
    link: { kind: 'offer', subjectId: cover.id, headline: title },
  });
}

/** Ends the asking, and tells those who had not answered. Its job then clears notices and any alert. */
export function closeCover(writer, company, cover, change, now) {
  const others = cover.offers.filter(
    (offer) =>
      offer.memberId !== change.takerId && (isAnswerable(offer) || offer.status === 'waiting'),
  );
  for (const { memberId } of others)
    writer.update(offerRef(company, cover.id, memberId), { status: 'gone' });
  const hopefulIds = others
    .filter(({ status }) => status !== 'declined')
    .map(({ memberId }) => memberId);
  tellGone(writer, company, cover, hopefulIds);
  changeCover(writer, company, cover, change, now);
  scheduleJob(writer, coverJob(company, cover.id));
}
