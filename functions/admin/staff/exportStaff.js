import { exportStaffSchema } from '@muster/domain/admin/schemas';
import { outlineDepartments } from '@muster/domain/directory/departments';
import { indexById } from '@muster/domain/lists';
import { textOrder } from '@muster/domain/text';
import { msg } from '@muster/domain/words';
import { fetchDepartments } from '../../directory/departments.js';
import { activeMembersOf } from '../../directory/members.js';
import { action } from '../../platform/callable.js';
import { fetchRows } from '../../platform/database.js';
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
];

export const exportStaff = action(
  { who: 'admin', schema: exportStaffSchema },
  async ({ input, caller, company }) => {
    const [members, departments] = await Promise.all([
      fetchRows(activeMembersOf(company)),
      fetchDepartments(company),
    ]);
    const membersById = indexById(members);
    const departmentsById = indexById(outlineDepartments(departments));
    const compare = textOrder();
    const rows = members
      .sort((a, b) => compare(a.name, b.name))
      .map(({ name, email, phone, title, departmentId, managerId, role, userId, staffNumber }) => {
        const manager = membersById.get(managerId);
        const department = departmentsById.get(departmentId)?.path ?? '';
        // A contact, since two managers can share a name.
        const reportsTo = manager ? manager.email || manager.phone : '';
        return [
          name,
          email,
          phone,
          title,
          department,
          reportsTo,
          role,
          userId ? 'yes' : 'no',
          staffNumber,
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
