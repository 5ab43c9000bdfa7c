import { mdiAccountOutline, mdiEyeCheckOutline, mdiUndo } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { markSafe } from '../../services/alerts/alerts';
import ActionSheet from '../common/ActionSheet';
import StatusPill from '../common/StatusPill';
import { standingOf, STANDINGS } from './answers';
import AlertProgressRow from './AlertProgressRow';

/** A person on a roll-call's board. */
export default function BoardRow({ alert }) {
  const { sendId, recipientId: memberId, answer, seenById, endedAt } = alert;
  const router = useRouter();
  const member = useMember(memberId);
  const [isOpen, setIsOpen] = useState(false);
  const [mark] = useAction((isSafe) => markSafe({ sendId, memberId, isSafe }));
  const openProfile = () => router.open('Profile', { memberId });

  return (
    <>
      <AlertProgressRow
        alert={alert}
        trailing={<StatusPill {...STANDINGS[standingOf(alert)]} />}
        onPress={endedAt ? openProfile : () => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={nameOf(member)}
          actions={[
            answer !== 'safe' && {
              icon: mdiEyeCheckOutline,
              tone: 'green',
              label: t('I have seen them safe'),
              onPress: () => mark(true),
            },
            Boolean(seenById) && {
              icon: mdiUndo,
              label: t('Take the mark back'),
              onPress: () => mark(false),
            },
            { icon: mdiAccountOutline, label: t('Profile'), onPress: openProfile },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
