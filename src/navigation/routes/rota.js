export default [
  { name: 'Rota', path: 'rota' },
  { name: 'ShiftTypes', path: 'rota/shifts', role: 'admin' },
  { name: 'WeeklyPattern', path: 'rota/pattern/:memberId' },
  { name: 'MyShifts', path: 'shifts' },
  { name: 'Shift', path: 'shifts/:date' },
  { name: 'Swaps', path: 'swaps', isList: true },
  { name: 'Swap', path: 'swaps/:swapId' },
];
