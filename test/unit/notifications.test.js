import { wordingFor } from '@muster/domain/notifications/settings';

const NIGHT = {
  hasQuietHours: true,
  quietFrom: '22:00',
  quietUntil: '07:00',
  timeZone: 'America/New_York',
};
const LUNCH = { ...NIGHT, quietFrom: '12:00', quietUntil: '13:00', timeZone: 'Asia/Kolkata' };

test.each([
  ['messages', '2027-01-12T02:59Z', true, NIGHT],
  ['messages', '2027-01-12T03:00Z', false, NIGHT],
  ['mentions', '2027-01-12T11:59Z', false, NIGHT],
  ['messages', '2027-01-12T12:00Z', true, NIGHT],
  ['messages', '2027-07-12T11:00Z', true, NIGHT],
  ['alerts', '2027-01-12T06:00Z', true, NIGHT],
  ['tasks', '2027-01-12T06:00Z', true, { ...NIGHT, hasQuietHours: false }],
  ['tasks', '2027-01-12T06:29Z', true, LUNCH],
  ['tasks', '2027-01-12T06:30Z', false, LUNCH],
  ['tasks', '2027-01-12T12:00Z', true, { ...NIGHT, timeZone: 'Nowhere/Known' }],
])('with quiet hours, %s at %s come through: %s', (kind, time, isShown, settings) => {
  const words = { title: 'Crew', body: 'Hello' };
  expect(wordingFor({ kind, ...words }, settings, Date.parse(time))).toEqual(
    isShown ? words : null,
  );
});
