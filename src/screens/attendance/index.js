export { default as CheckInScreen } from './CheckInScreen';
export { default as MonthScreen } from './MonthScreen';
export { default as RouteScreen } from './RouteScreen';
export { default as RoutesScreen } from './RoutesScreen';
export { default as TeamTodayScreen } from './TeamTodayScreen';
export { default as TimesheetScreen } from './TimesheetScreen';
export { default as WorkplaceScreen } from './WorkplaceScreen';
export { default as WorkplacesScreen } from './WorkplacesScreen';
