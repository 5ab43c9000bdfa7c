import { action } from '../platform/callable.js';
import { inTransaction } from '../platform/database.js';
import { audit } from './audit.js';
import { checkNoImportRuns } from './importState.js';

/** An admin's change, in one transaction. `change` also gets `transaction` and `log(summary)`. */
export const orgAction = (schema, change) =>
  action({ who: 'admin', schema }, ({ input, caller, company }) =>
    inTransaction(async (transaction) => {
      await checkNoImportRuns(company, transaction);
      const log = (summary) => audit(transaction, company, caller, summary);
      return change({ input, caller, company, transaction, log });
    }),
  );
