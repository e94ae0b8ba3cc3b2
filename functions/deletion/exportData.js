import * as z from 'zod';
import { Timestamp } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { placeOfFile } from '../shared/files.js';

/** `{ records, fileKeys }`, as plain JSON. The app fetches the files, since only it knows every media store. */
async function readData({ pushToken, sessionsValidFrom, ...member }, { caller, memberData }) {
  // What staff wrote is closed to its own member, even one who has since joined the staff.
  const isOpen = ({ read, isStaffOnly }) => read && !(isStaffOnly && caller.id === member.id);
  const records = { profile: [member] };
  for (const { name, read } of memberData.filter(isOpen)) {
    records[name] = [...(records[name] ?? []), ...(await read(member.id))];
  }
  const fileKeys = new Set();
  const json = JSON.stringify(records, (key, value) => {
    if (typeof value === 'string' && placeOfFile(value)?.memberId === member.id) fileKeys.add(value);
    return value instanceof Timestamp ? value.toDate().toISOString() : value;
  });
  return { records: JSON.parse(json), fileKeys: [...fileKeys] };
}

export const exportOwnData = {
  schema: z.object({}),
  needsRecentSignIn: () => true,
  run: (call) => readData(call.caller, call),
};

/** For a formal request, which covers what staff wrote too. */
export const exportMemberData = {
  schema: z.object({ memberId: recordId }),
  needsRecentSignIn: () => true,
  run: async (call) => readData(await requireMember(call.input.memberId), call),
};
