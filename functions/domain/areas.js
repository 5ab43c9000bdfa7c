// What each area declares about its records. `recordKinds.js` says what a declaration holds.
export { default as alerts } from './alerts/declaration.js';
export { default as announcements } from './announcements/declaration.js';
export { default as chat } from './chat/declaration.js';
export { default as directory } from './directory/declaration.js';
export { default as reports } from './reports/declaration.js';
export { default as requests } from './requests/declaration.js';
export { default as sales } from './sales/declaration.js';
export { default as tasks } from './tasks/declaration.js';
export { default as teams } from './teams/declaration.js';
