// The company's own office and hours are its main workplace. Others are in its `workplaces` map.

export const MAIN_WORKPLACE = 'main';

const FIELDS = [
  'officeName',
  'officeLat',
  'officeLng',
  'radiusM',
  'workStart',
  'workEnd',
  'timeZone',
  'workdays',
  'holidays',
  'expectsReports',
];

// A timesheet asks for it several times for each person and day.
const mainWorkplaces = new WeakMap();

export function workplaceNamed(id, company) {
  if (Object.hasOwn(company.workplaces, id)) return { ...company.workplaces[id], id };
  if (!mainWorkplaces.has(company)) {
    const fields = Object.fromEntries(FIELDS.map((name) => [name, company[name]]));
    mainWorkplaces.set(company, { id: MAIN_WORKPLACE, ...fields });
  }
  return mainWorkplaces.get(company);
}

export const workplaceOf = (member, company) => workplaceNamed(member.workplaceId, company);

export const workplacesOf = (company) =>
  [MAIN_WORKPLACE, ...Object.keys(company.workplaces)].map((id) => workplaceNamed(id, company));

/** A workplace for field staff has no radius, and needs no location. */
export const lacksLocation = ({ radiusM, officeLat }) => radiusM !== null && officeLat === null;

export const officeOf = ({ officeLat: lat, officeLng: lng, radiusM }) =>
  radiusM === null || lat === null ? null : { lat, lng, radiusM };
