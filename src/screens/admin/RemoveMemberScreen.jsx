import { t } from '@muster/domain/words';
import { useCallback } from 'react';
import HandoverForm from '../../components/admin/HandoverForm';
import Banner from '../../components/common/Banner';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SkeletonRows from '../../components/common/SkeletonRows';
import Text from '../../components/common/Text';
import Unavailable from '../../components/common/Unavailable';
import { useMember } from '../../hooks/directory/usePeople';
import { useFetched } from '../../hooks/useFetched';
import { useRouter } from '../../hooks/useRouter';
import { previewHandover } from '../../services/admin/organisation';
import { tellDone } from '../../utils/feedback';

export default function RemoveMemberScreen({ memberId }) {
  const router = useRouter();
  const member = useMember(memberId);
  const fetchPreview = useCallback(() => previewHandover({ memberId }), [memberId]);
  const { value: preview, failure, retry } = useFetched(fetchPreview);

  function finish() {
    tellDone(t('{name} was removed.', { name: member.name }));
    router.back();
  }

  if (!member)
    return (
      <Screen title={t('Remove member')}>
        <Unavailable />
      </Screen>
    );
  return (
    <Screen title={t('Remove member')} subtitle={member.name}>
      <Page>
        <Text color="muted">
          {t(
            'They lose access at once, and the invite codes they knew are replaced. Their messages stay, as from a former member. This cannot be undone.',
          )}
        </Text>
        <Banner message={failure} action={{ label: t('Try again'), onPress: retry }} />
        {preview ? (
          <HandoverForm member={member} {...preview} onRemoved={finish} />
        ) : (
          !failure && <SkeletonRows />
        )}
      </Page>
    </Screen>
  );
}
