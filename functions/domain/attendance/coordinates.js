const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*°?\s*(?:(${NUMBER})'\s*)?(?:(${NUMBER})"\s*)?([NSEW]?)`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`);
const SIGNED = `(-?${NUMBER})`;
const IN_ADDRESS = `${SIGNED}(?:,|%2C)(?:[+ ]|%20)?${SIGNED}`;

// A link often holds both a pin and the middle of the view, which can be far apart. Pins come first,
// and of several places in one link, the last is the one that was open.
const IN_LINKS = [
  `^.*!3D${SIGNED}!4D${SIGNED}`,
  `[?&]MLAT=${SIGNED}&MLON=${SIGNED}`,
  `(?:[?&](?:Q|QUERY|COORDINATE|DESTINATION|DADDR)=|/(?:PLACE|SEARCH)/)${IN_ADDRESS}`,
  `(?:^GEO:(?!0,0[?])|@|[?&]LL=)${IN_ADDRESS}`,
  String.raw`#MAP=\d+/${SIGNED}/${SIGNED}`,
].map((pattern) => new RegExp(pattern));

const pairInLink = (link) =>
  IN_LINKS.map((pattern) => pattern.exec(link))
    .find(Boolean)
    ?.slice(1)
    .join();

function angleOf([sign, degrees, minutes = 0, seconds = 0, side]) {
  const size =
    minutes < 60 && seconds <= 60 ? Number(degrees) + minutes / 60 + seconds / 3600 : NaN;
  return { side, value: sign === '-' || /[SW]/.test(side) ? -size : size };
}

/** Reads a position as maps let people copy it: decimals, degrees and minutes, or a link. Else null. */
export function parseCoordinates(text) {
  let plain = text
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .replaceAll('−', '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"');
  // This could as well be one number with a decimal comma.
  if (/^-?\d+,\d+$/.test(plain)) return null;
  plain = pairInLink(plain) ?? plain;
  if (!plain.includes('.') && /[ ;]/.test(plain)) plain = plain.replace(/(\d),(\d)/g, '$1.$2');

  const match = PAIR.exec(plain);
  if (!match) return null;
  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  const [lat, lng] = /[EW]/.test(angles[0].side) ? angles.reverse() : angles;
  const isOnGlobe = Math.abs(lat.value) <= 90 && Math.abs(lng.value) <= 180;
  const hasBothAxes = !/[EW]/.test(lat.side) && !/[NS]/.test(lng.side);
  return isOnGlobe && hasBothAxes ? { lat: lat.value, lng: lng.value } : null;
}
