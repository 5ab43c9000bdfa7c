import { previewOf } from '@muster/domain/chat/preview';
import { RECORD_KINDS } from '@muster/domain/recordKinds';
import { say } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/directory/usePeople';
import { useDeclaredMap } from '../../hooks/useDeclared';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';
import Card from '../common/Card';
import { LayoutContext } from '../common/layout';
import MissingRow from './MissingRow';

/** Each reader's device asks for the record, so its own rules decide who sees any of it. */
export default function SharedRecord({ message }) {
  const { collection, id } = message.card;
  const me = useMe();
  const now = useNow();
  const isKnown = Boolean(RECORD_KINDS[collection]?.sharedAs);
  const { row, status } = useRecord(collection, isKnown ? id : null);
  const kinds = useDeclaredMap('records');

  return (
    <LayoutContext value="bubble">
      <Card style={styles.card}>
        {row ? (
          kinds[collection].render(row, { me, now })
        ) : (
          <MissingRow status={isKnown && status} title={say(previewOf(message).text)} />
        )}
      </Card>
    </LayoutContext>
  );
}

const styles = StyleSheet.create({ card: { width: 300, maxWidth: '100%', marginVertical: 2 } });
