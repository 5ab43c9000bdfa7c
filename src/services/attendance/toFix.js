export const toFix = ({ coords, timestamp }) => ({
  at: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: Math.round(coords.accuracy),
});
