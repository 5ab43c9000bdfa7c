import { mdiBellRingOutline, mdiSendOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSendInvitations } from '../../hooks/admin/useInvitations';
import { useIsWide } from '../../hooks/useIsWide';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Stack from '../common/Stack';
import ProgressCard from './ProgressCard';
import SignedInMeter from './SignedInMeter';

const SENDS = {
  uninvited: {
    icon: mdiSendOutline,
    labelOf: (count) => t('Invite {count, plural, one {# person} other {# people}}', { count }),
  },
  overdue: {
    icon: mdiBellRingOutline,
    labelOf: (count) => t('Remind {count, plural, one {# person} other {# people}}', { count }),
  },
  failed: { labelOf: (count) => t('Try {count, number} again', { count }) },
};

function describeChannels(people) {
  const mails = people.filter(({ email }) => email).length;
  return t(
    '{mails, number} by mail and {sms, number} by SMS, each in their own language or else in yours.',
    {
      mails,
      sms: people.length - mails,
    },
  );
}

/** How many have come, and a button for each group that can be written to. */
export default function InviteButtons({ invitations }) {
  const { send, isSending, share } = useSendInvitations();
  const isWide = useIsWide();
  const [asked, setAsked] = useState(null);
  const groups = Object.entries(SENDS).flatMap(([status, { icon, labelOf }]) => {
    const people = invitations.having(status);
    return people.length > 0 ? { status, icon, people, label: labelOf(people.length) } : [];
  });

  if (isSending)
    return (
      <ProgressCard
        title={t('Sending…')}
        label={t('Invitations')}
        share={share}
        hint={t('Keep Muster open until all have gone.')}
      />
    );
  return (
    <Card padded>
      <SignedInMeter />
      {groups.length > 0 && (
        <Stack row={isWide} wrap={isWide}>
          {groups.map((group, index) => (
            <Button
              key={group.status}
              variant={index === 0 ? 'filled' : 'outlined'}
              icon={group.icon}
              label={group.label}
              onPress={() => setAsked(group)}
            />
          ))}
        </Stack>
      )}
      {asked !== null && (
        <ConfirmSheet
          tone="brand"
          title={asked.label}
          message={describeChannels(asked.people)}
          confirmLabel={t('Send')}
          onConfirm={() => {
            send(asked.people);
          }}
          onClose={() => setAsked(null)}
        />
      )}
    </Card>
  );
}
