import { mdiPlus } from '@mdi/js';
import { say } from '@muster/domain/words';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useRouter } from '../../hooks/useRouter';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function FormChoices() {
  const router = useRouter();
  const forms = useRequestForms().forms.filter(({ isOn }) => isOn);
  if (forms.length === 0) return null;
  return (
    <Card>
      {forms.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={mdiPlus}
          title={say(name)}
          onPress={() => router.open('RequestForm', { kind: 'form', formId: id })}
        />
      ))}
    </Card>
  );
}
