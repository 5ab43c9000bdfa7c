import { exportStaffSchema } from '@muster/domain/admin/schemas';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { indexById } from '@muster/domain/lists';
import { textOrder } from '@muster/domain/text';
import { msg } from '@muster/domain/words';
import { fetchDepartments } from '../../directory/departments.js';
import { activeMembersOf } from '../../directory/members.js';
import { action } from '../../platform/callable.js';
import { fetchRow, fetchRows } from '../../platform/database.js';
import { tableFile } from '../../platform/tableFile.js';
import { auditNow } from '../../directory/audit.js';

const COLUMNS = [
  'Name',
  'Email',
  'Phone',
  'Job title',
  'Department',
  'Manager',
  'Muster role',
  'Signed in',
  'Staff number',
  'Workplace',
  'Start date',
  'Language',
];

export const exportStaff = action(
  { who: 'people', schema: exportStaffSchema },
  async ({ input, caller, company }) => {
    const [settings, members, departments] = await Promise.all([
      fetchRow(company),
      fetchRows(activeMembersOf(company)),
      fetchDepartments(company),
    ]);
    const membersById = indexById(members);
    const departmentsById = indexById(outlineDepartments(departments));
    const compare = textOrder();
    const rows = members
      .sort((a, b) => compare(a.name, b.name))
      .map((member) => {
        const manager = membersById.get(member.managerId);
        return [
          member.name,
          member.email,
          member.phone,
          member.title,
          departmentsById.get(member.departmentId)?.path ?? '',
          // A contact, since two managers can share a name.
          manager ? manager.email || manager.phone : '',
          member.role,
          member.userId ? 'yes' : 'no',
          member.staffNumber,
          workplaceOf(member, settings).officeName,
          member.startDate,
          member.language ?? '',
        ];
      });

    await auditNow(
      company,
      caller,
      msg('Exported the staff list of {count, plural, one {# person} other {# people}}', {
        count: rows.length,
      }),
    );
    return tableFile({
      name: 'staff',
      format: input.format,
      columns: COLUMNS,
      rows,
    });
  },
);
