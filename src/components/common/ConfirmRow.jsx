import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';
import ListRow from './ListRow';

/** A row for a step that cannot be undone. It asks `question` first. */
export default function ConfirmRow({ icon, title, question, message, onConfirm }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="red"
        title={title}
        trailing={null}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={question}
          message={message}
          confirmLabel={title}
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
