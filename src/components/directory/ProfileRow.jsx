import { memo, use } from 'react';
import { OpenRouteContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import PersonRow from '../common/PersonRow';

/** A person who opens their profile. */
function ProfileRow({ memberId, ...row }) {
  const router = useRouter();
  const isSelected = use(OpenRouteContext)?.params?.memberId === memberId;
  return (
    <PersonRow
      memberId={memberId}
      isSelected={isSelected}
      onPress={() => router.open('Profile', { memberId })}
      {...row}
    />
  );
}

export default memo(ProfileRow);
