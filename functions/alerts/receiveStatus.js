import { readReport } from '../delivery/gateway.js';
import { recordOutcome } from './outcome.js';

export async function receiveStatus(request, response) {
  const { data, status, error } = readReport(request.rawBody ?? '', request.headers);
  if (data) await recordOutcome(data.id, data);
  response.status(status).json(error && { error });
}
