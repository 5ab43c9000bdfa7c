/** What a leaver hands over, each to an heir of its own. An order stays with its customer's owner. */
export const HANDOVER_KINDS = {
  directReports: { label: 'Direct reports' },
  approvals: { label: 'Waiting approvals' },
  tasks: { label: 'Open tasks' },
  teams: { label: 'Teams and groups' },
  leads: { label: 'Leads' },
  customers: { label: 'Customers and orders' },
};
