import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchCount } from '../platform/database.js';
import { background } from './background.js';
import { adjustBalance } from './balances.js';
import { exportForm } from './exportForm.js';
import { exportMonth } from './exportMonth.js';
import { saveForm, switchForm } from './forms.js';
import { balanceImport } from './importBalances.js';
import jobs from './jobs.js';
import { approveMany, move } from './move.js';
import { passOn } from './passOn.js';
import { exportToPay, markPaid } from './payments.js';
import { pendingRequestsOf } from './records.js';
import { recountLeave, recountMembers } from './recount.js';
import { handOverRequests, rerouteRequests } from './reroute.js';
import { saveExpenseRules, saveLeaveType, saveRoute } from './settings.js';
import { submit } from './submit.js';
import tables from './tables.js';

export { onLeaveRulesChanged } from './recount.js';

export const requests = areaCallable(
  {
    submit,
    move,
    approveMany,
    passOn,
    background,
    markPaid,
    adjustBalance,
    previewBalances: balanceImport.preview,
    importBalances: balanceImport.apply,
    saveRoute,
    saveExpenseRules,
    saveLeaveType,
    saveForm,
    switchForm,
    exportMonth,
    exportToPay,
    exportForm,
  },
  { timeoutSeconds: 300 },
);

async function onMemberChange(company, { id, duties }, { hasChanged }) {
  if (['managerId', 'role', 'active', 'duties'].some(hasChanged))
    await rerouteRequests(company, id, Date.now(), hasChanged('duties') ? duties : []);
  if (['startDate', 'patterns'].some(hasChanged)) await recountMembers(company, [id]);
}

declareArea({
  jobs: { ...jobs, recountLeave },
  tables,
  handover: {
    count: async (company, memberId) => ({
      approvals: await fetchCount(pendingRequestsOf(company).where('approverId', '==', memberId)),
    }),
    pass: handOverRequests,
  },
  onMemberChange,
  onAudienceChange: (company, moves) =>
    recountMembers(
      company,
      moves.map(({ member }) => member.id),
    ),
});
