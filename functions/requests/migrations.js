import { dutyOver } from '@muster/domain/requests/kinds';
import { withClaimLines } from '@muster/domain/requests/migrations';
import { involving, summarised } from '@muster/domain/requests/request';
import { stepFor } from '@muster/domain/requests/routes';
import { FieldValue } from 'firebase-admin/firestore';

/** Format 1 stored a request's working days, which then missed any later holiday. */
export const dropStoredDays = {
  name: 'requests-drop-days',
  collection: 'requests',
  change: (request) => ('days' in request ? { days: FieldValue.delete() } : null),
};

const DECIDED = ['approved', 'rejected', 'cancelled'];

/** A request of format 1 had one approver and no steps, and a claim had one line. Nobody knew if it was paid. */
export const addSteps = {
  name: 'requests-steps',
  collection: 'requests',
  change(request) {
    if (request.steps) return null;
    const { approverId, status, history, imageUrls, createdAt, decidedAt } = request;
    const approvedById = history.find(({ event }) => event === 'approved')?.memberId ?? null;
    return {
      fields: summarised(withClaimLines(request), {}).fields,
      steps: [{ ...stepFor('manager'), approvedById }],
      waitsFor: 'manager',
      ...involving({ deciderIds: DECIDED.includes(status) ? [approverId] : [], copiedIds: [] }),
      duty: dutyOver(request),
      payment: null,
      mediaUrls: imageUrls,
      imageUrls: FieldValue.delete(),
      updatedAt: decidedAt ?? createdAt,
    };
  },
};
