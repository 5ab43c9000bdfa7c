import { action } from '../platform/callable.js';
import { inTransaction } from '../platform/database.js';
import { audit } from './audit.js';
import { checkNoImportRuns } from './importState.js';
import { followMovesNow } from './placements.js';

/** A change to the company, in one transaction. `change` also gets `transaction` and `log(summary)`. */
export const orgAction = (schema, change, { who = 'admin' } = {}) =>
  action({ who, schema }, async ({ input, caller, company }) => {
    const result = await inTransaction(async (transaction) => {
      await checkNoImportRuns(company, transaction);
      const log = (summary) => audit(transaction, company, caller, summary);
      return change({ input, caller, company, transaction, log });
    });
    await followMovesNow(company);
    return result;
  });
