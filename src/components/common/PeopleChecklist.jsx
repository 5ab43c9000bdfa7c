import { toggled } from '@muster/domain/lists';
import PeopleOrGroups from './PeopleOrGroups';

/** Checks several of `people`: one at a time, or all who are in a department or workplace today. */
export default function PeopleChecklist({ ids, onChange, ...list }) {
  const checked = new Set(ids);
  const isGroupChecked = ({ memberIds }) =>
    memberIds.length > 0 && memberIds.every((id) => checked.has(id));

  function toggleGroup(group) {
    const inGroup = new Set(group.memberIds);
    const others = ids.filter((id) => !inGroup.has(id));
    onChange(isGroupChecked(group) ? others : [...others, ...inGroup]);
  }

  return (
    <PeopleOrGroups
      {...list}
      checkedIds={ids}
      isGroupChecked={isGroupChecked}
      onPick={(id) => onChange(toggled(ids, id))}
      onPickGroup={toggleGroup}
    />
  );
}
