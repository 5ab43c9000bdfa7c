import { mdiCheckAll } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useRouter } from '../../hooks/useRouter';
import { useSend } from '../../hooks/useSend';
import { newComment } from '../../services/comments/comments';
import Button from '../common/Button';
import Card from '../common/Card';
import BlankSlate from '../common/BlankSlate';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Attachments from '../media/Attachments';
import { reportDraftKey } from './ReportForm';

/** Takes the editor's place once a report is read, with whatever its author had not sent by then. */
export default function ReadReportNotice({ reportId }) {
  const router = useRouter();
  const send = useSend();
  const [draft, setDraft] = useDraft(reportDraftKey(reportId));
  const { text = '', imageUrls = [], voiceUrls = [] } = draft?.changes ?? {};
  const urls = [...imageUrls, ...voiceUrls];
  const hasText = text.trim() !== '';

  const openReport = () => router.replace('Report', { reportId });
  const [postComment] = useAction(async () => {
    await send(newComment, { parentType: 'report', parentId: reportId, text });
    await setDraft(urls.length > 0 ? { ...draft, changes: { imageUrls, voiceUrls } } : null);
    openReport();
  });

  return (
    <>
      <BlankSlate
        icon={mdiCheckAll}
        title={t('This report has been read')}
        message={t('It can no longer be edited. You can add a comment.')}
        action={{ label: t('Open the report'), onPress: openReport }}
      />
      {(hasText || urls.length > 0) && (
        <Section title={t('Your unsent changes')}>
          <Card padded>
            {hasText && <Text selectable>{text}</Text>}
            <Attachments urls={urls} />
            <Stack>
              <Button
                variant="outlined"
                tone="slate"
                label={t('Discard them')}
                onPress={() => setDraft(null)}
              />
              {hasText && <Button label={t('Post as a comment')} onPress={postComment} />}
            </Stack>
          </Card>
        </Section>
      )}
    </>
  );
}
