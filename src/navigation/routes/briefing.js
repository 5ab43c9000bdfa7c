export default [
  { name: 'Briefing', path: 'briefing' },
  { name: 'ShiftEnd', path: 'end-of-shift' },
];
