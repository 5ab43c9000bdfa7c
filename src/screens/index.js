// What each area adds to the app. It loads after the first paint. Every part is optional.
//
// - `screens`: by the name of their route.
// - `order`: its place among the areas, wherever their parts are listed.
// - `tiles`: its mini apps, as `{ id, name, icon, tone, route, order, group, isFor(me, company) }`.
//   One that `isColumnOnly` is left out of a phone's grid, and so is one `reachedBy` a tile that is
//   there. An admin chooses who sees each, unless it `isEssential` or is only for a role or duty.
//   A computer also marks it as open at its `innerRoutes`, which are names of routes.
// - `useNeeds()`: `{ needs, status }`, its rows in Needs you. See hooks/work/useNeeds.js.
// - `TodayCard`: what it shows below them. On a computer, the top of its `todayList` stands beside,
//   and then its `TodaySideCard`.
// - `followUps`: `{ useRows(), render(row) }`, what the user has asked of others, for Today on a computer.
// - `records`: by collection, `{ label, render(record, { me, now }), useSources() }` for search. The
//   sources are the params of the queries that are `asked`, and the lists that the device has `kept`.
// - `unsent`: by collection, `(item, id)` gives the props of an UnsentItem, or a `Row` of its own.
// - `noticeKinds`: by kind, `{ icon, tone }`. One with a `title` can be silenced, by those it `isFor`.
// - `messageOffers`: entries in a message's menu, as `{ icon, title, tone, route, isFor(me, message) }`.
//   One that names a tile as its `app` is hidden with it.
// - `useRouteStops({ start, end })`: where the user stopped in that time, as `{ id, name, at, leftAt, position, route }`.
// - `useShiftWork(endAt)`: `{ title, collection, rows }`, what waits for the user in a shift that ends then.
// - `shiftEndOffers`: rows that clocking out offers, as `{ app, icon, tone, title, subtitle, route }`.
// - `useAfterPunch(day)`: returns a function that hears of each new punch.
// - `Background`: runs, or shows above the panes, whichever screen is open.
//
// One area each supplies `availability`, `unread`, `newTodo`, `shiftCover`, `PostInChats`, `ShareRecordSheet`, `GroupDetails`
// and `BringColleagues` to those below it.
export { default as admin } from './admin';
export { default as alerts } from './alerts';
export { default as announcements } from './announcements';
export { default as attendance } from './attendance';
export { default as auth } from './auth';
export { default as briefing } from './briefing';
export { default as chat } from './chat';
export { default as comments } from './comments';
export { default as cover } from './cover';
export { default as directory } from './directory';
export { default as mail } from './mail';
export { default as me } from './me';
export { default as notifications } from './notifications';
export { default as payroll } from './payroll';
export { default as reports } from './reports';
export { default as requests } from './requests';
export { default as rota } from './rota';
export { default as sales } from './sales';
export { default as search } from './search';
export { default as tasks } from './tasks';
export { default as teams } from './teams';
export { default as work } from './work';
