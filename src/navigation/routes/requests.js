const LISTED_KINDS = 'leave|expense|trip|correction';

export default [
  { name: 'Requests', path: `my-requests/:kind(${LISTED_KINDS})` },
  { name: 'RequestForm', path: `my-requests/:kind(${LISTED_KINDS}|shorterLeave|shorterTrip)/new` },
  { name: 'Request', path: 'requests/:requestId' },
  { name: 'Approvals', path: 'approvals' },
  { name: 'ExportRequests', path: 'approvals/export', role: 'admin' },
];
