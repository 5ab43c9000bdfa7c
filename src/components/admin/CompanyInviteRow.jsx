import { mdiQrcode } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useCompany } from '../../hooks/directory/usePeople';
import { replaceCompanyCode } from '../../services/admin/organisation';
import { joinCompanyLink } from '../../services/auth/membership';
import InviteSheet from '../auth/InviteSheet';
import ListRow from '../common/ListRow';

export default function CompanyInviteRow() {
  const company = useCompany();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={mdiQrcode}
        tone="indigo"
        title={t('Invite code')}
        subtitle={t('Lets people join by themselves')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InviteSheet
          target="company"
          name={company.name}
          hint={
            company.requiresApproval
              ? t('Anyone with this code can ask to join. It changes whenever someone leaves.')
              : t('Anyone with this code can join at once. It changes whenever someone leaves.')
          }
          linkOf={joinCompanyLink}
          onReplace={replaceCompanyCode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
