import { mdiCheck, mdiContentCopy, mdiShareVariantOutline } from '@mdi/js';
import { formatInviteCode } from '@muster/domain/inviteCode';
import { t } from '@muster/domain/words';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { inviteQuery } from '../../redux/auth/queries';
import { copyText } from '../../services/device/clipboard';
import { shareDrawing } from '../../services/device/shareDrawing';
import { makeStyles, radius } from '../../theme';
import { explain } from '../../utils/feedback';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import NotLoaded from '../common/NotLoaded';
import ScrollSheet from '../common/ScrollSheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import InviteCard from './InviteCard';

/**
 * The code of `target`: 'company', or a team's id. `linkOf(code)` leads into the app with it, and
 * `onReplace` is given to those who may draw a new code.
 */
export default function InviteSheet({ target, name, hint, linkOf, onReplace, onClose }) {
  const styles = useStyles();
  const card = useRef(null);
  const invite = useLive(inviteQuery, { target });
  const code = invite.row?.code;
  const [isReplacing, setIsReplacing] = useState(false);
  const [copiedCode, setCopiedCode] = useState(null);
  const [failure, setFailure] = useState(null);

  const onError = (error) => setFailure(explain(error));
  const [copy] = useAction(
    async () => {
      const values = { name, link: linkOf(code), code: formatInviteCode(code) };
      await copyText(t('Join {name} on Muster with the code {code}: {link}', values));
      setCopiedCode(code);
    },
    { onError },
  );
  const [share] = useAction(() => shareDrawing(card.current, t('{name} invite', { name })), {
    onError,
  });

  return (
    <ScrollSheet title={t('Invite code')} onClose={onClose}>
      {code ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('Code {code}', { code: formatInviteCode(code) })}
            style={styles.card}
          >
            <InviteCard ref={card} name={name} code={code} scanValue={linkOf(code)} />
          </View>
          <Text variant="small" color="muted" centered>
            {hint}
          </Text>
          <Banner message={failure} />
          <Stack row>
            <Button
              grow
              variant="outlined"
              icon={copiedCode === code ? mdiCheck : mdiContentCopy}
              label={copiedCode === code ? t('Copied') : t('Copy link')}
              onPress={copy}
            />
            <Button grow icon={mdiShareVariantOutline} label={t('Share')} onPress={share} />
          </Stack>
          {Boolean(onReplace) && (
            <Button
              variant="text"
              label={t('Replace the code')}
              onPress={() => setIsReplacing(true)}
            />
          )}
        </>
      ) : (
        <NotLoaded live={invite} />
      )}
      {isReplacing && (
        <ConfirmSheet
          title={t('Replace the code?')}
          message={t('The current code stops working at once. Those who have joined stay.')}
          confirmLabel={t('Replace')}
          onConfirm={onReplace}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </ScrollSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    alignSelf: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
}));
