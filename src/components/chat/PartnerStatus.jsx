import { t } from '@muster/domain/words';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { useIsTyping } from '../../hooks/chat/useTyping';
import { useIsInView } from '../../hooks/useIsInView';
import { withAvailability } from '../attendance/availabilityLook';

const UnlessTyping = ({ conversation, typistId, children }) =>
  useIsTyping(conversation, typistId) ? t('Typing…') : children;

/** The text under a colleague's name. It listens for their typing only while the chat is in view. */
export default function PartnerStatus({ conversation, partner, title }) {
  const text = withAvailability(title, useAvailability()(partner));
  if (!useIsInView() || !partner?.active) return text;
  return (
    <UnlessTyping conversation={conversation} typistId={partner.id}>
      {text}
    </UnlessTyping>
  );
}
