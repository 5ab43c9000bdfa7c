import { addChat } from './chat.js';
import { addInviteCode } from './company.js';

/** Like `addChat`, and the result also has the team's `inviteCode`. */
export async function addTeam(company, fields) {
  const chat = await addChat(company, { ...fields, type: 'team' });
  return { ...chat, inviteCode: await addInviteCode(company.id, chat.id) };
}
