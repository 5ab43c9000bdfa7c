import {
  mdiArrowDown,
  mdiArrowUp,
  mdiDeleteOutline,
  mdiDotsVertical,
  mdiPencilOutline,
  mdiPlus,
  mdiSitemapOutline,
} from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import DepartmentSheet from '../../components/admin/DepartmentSheet';
import ActionSheet from '../../components/common/ActionSheet';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import DepartmentRow from '../../components/directory/DepartmentRow';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useAction } from '../../hooks/useAction';
import { deleteDepartment, placeDepartment } from '../../services/admin/organisation';

export default function DepartmentsScreen() {
  const departments = useDepartments();
  const [menuFor, setMenuFor] = useState(null);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const [place] = useAction(placeDepartment);
  const addAtTop = () => setEditing({ parentId: null });

  function actionsFor(department) {
    const siblings = departments.rows.filter(({ parentId }) => parentId === department.parentId);
    const position = siblings.findIndex(({ id }) => id === department.id);
    const moveBy = (step) => () =>
      place({ departmentId: department.id, position: position + step });
    return [
      { icon: mdiPencilOutline, label: t('Rename or move'), onPress: () => setEditing(department) },
      {
        icon: mdiPlus,
        label: t('Add a sub-department'),
        onPress: () => setEditing({ parentId: department.id }),
      },
      position > 0 && { icon: mdiArrowUp, tone: 'slate', label: t('Move up'), onPress: moveBy(-1) },
      position < siblings.length - 1 && {
        icon: mdiArrowDown,
        tone: 'slate',
        label: t('Move down'),
        onPress: moveBy(1),
      },
      {
        icon: mdiDeleteOutline,
        tone: 'red',
        label: t('Delete'),
        onPress: () => setDeleting(department),
      },
    ];
  }

  return (
    <Screen
      title={t('Departments')}
      mainAction={{ icon: mdiPlus, label: t('New department'), onPress: addAtTop }}
    >
      <LiveList
        inCard
        live={departments}
        renderRow={(row) => (
          <DepartmentRow department={row} mark={mdiDotsVertical} onPress={() => setMenuFor(row)} />
        )}
        empty={
          <BlankSlate
            icon={mdiSitemapOutline}
            tone="amber"
            title={t('No departments yet')}
            message={t('Add them here, or import them with your staff.')}
            action={{ label: t('Add a department'), onPress: addAtTop }}
          />
        }
      />
      {menuFor !== null && (
        <ActionSheet
          title={menuFor.name}
          actions={actionsFor(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {editing !== null && (
        <DepartmentSheet department={editing} onClose={() => setEditing(null)} />
      )}
      {deleting !== null && (
        <ConfirmSheet
          title={t('Delete {name}?', { name: deleting.name })}
          message={
            deleting.parentId
              ? t('Its people and sub-departments move to {name}.', {
                  name: departments.byId.get(deleting.parentId)?.name,
                })
              : t('Its people and sub-departments move to the top level.')
          }
          confirmLabel={t('Delete')}
          onConfirm={() => deleteDepartment({ departmentId: deleting.id })}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
