import { formatDateTitle } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import MemberDay from '../attendance/MemberDay';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import ScrollSheet from '../common/ScrollSheet';
import StatusPill from '../common/StatusPill';
import { dayLook, describeTotals } from './lineLook';

function DayRow({ date, day, onPress }) {
  const [worked, overtime] = day;
  const { mark } = dayLook(day);
  return (
    <ListRow
      title={formatDateTitle(date, 'MMMEd')}
      subtitle={worked > 0 && describeTotals({ regular: worked - overtime, overtime })}
      trailing={mark ? <StatusPill {...mark} /> : undefined}
      onPress={onPress}
    />
  );
}

/** One person's period, where each day opens its punches. It starts on `firstDate`, if one is given. */
export default function LineSheet({ line, firstDate = null, onSign, onChanged, onClose }) {
  const { member, signedBy, maySign, days } = line;
  const [date, setDate] = useState(firstDate);
  const [sign, isBusy] = useAction(() => onSign([line], !signedBy));
  const signer = useMember(signedBy);

  return (
    <ScrollSheet title={member.name} onClose={onClose}>
      {date ? (
        <>
          <MemberDay member={member} date={date} onChanged={onChanged} />
          <Button variant="text" label={t('All days')} onPress={() => setDate(null)} />
        </>
      ) : (
        <Card>
          <ListRow
            title={describeTotals(line)}
            subtitle={signedBy && t('Signed off by {name}', { name: nameOf(signer) })}
            subtitleLines={2}
            buttons={
              maySign && (
                <Button
                  variant="text"
                  label={signedBy ? t('Undo') : t('Sign off')}
                  isBusy={isBusy}
                  onPress={sign}
                />
              )
            }
          />
          {Object.entries(days).map(([each, day]) => (
            <DayRow key={each} date={each} day={day} onPress={() => setDate(each)} />
          ))}
        </Card>
      )}
    </ScrollSheet>
  );
}
