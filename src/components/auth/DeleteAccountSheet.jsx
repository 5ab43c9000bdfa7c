import { t } from '@muster/domain/words';
import { useDispatch } from 'react-redux';
import { signOut } from '../../redux/changeSession';
import { deleteAccount } from '../../services/auth/membership';
import ConfirmSheet from '../common/ConfirmSheet';

export default function DeleteAccountSheet({ warning, onClose }) {
  const dispatch = useDispatch();

  async function erase() {
    await deleteAccount();
    await dispatch(signOut(t('Your account was deleted.')));
  }

  return (
    <ConfirmSheet
      title={t('Delete your account?')}
      message={t('Your sign-in and your profile are erased for good. {warning}', {
        warning: warning || t('What you wrote stays with its company, as from a former member.'),
      })}
      confirmLabel={t('Delete account')}
      onConfirm={erase}
      onClose={onClose}
    />
  );
}
