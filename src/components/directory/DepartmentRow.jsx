import { mdiSitemapOutline } from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { formatCount } from '@muster/domain/text';
import { say } from '@muster/domain/words';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import Indent from './Indent';

/** A row of the departments' outline. `mark` is the icon at its end. */
export default function DepartmentRow({ department, mark, ...row }) {
  const { name, depth, count } = department;
  return (
    <Indent depth={depth}>
      <ListRow
        icon={mdiSitemapOutline}
        tone={depth === 0 ? 'amber' : 'slate'}
        title={name}
        label={say([name, countPeople(count)])}
        trailing={
          <>
            <Text variant="small" color="muted">
              {formatCount(count)}
            </Text>
            <Icon path={mark} size={20} />
          </>
        }
        {...row}
      />
    </Indent>
  );
}
