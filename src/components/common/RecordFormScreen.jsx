import { useState } from 'react';
import { useRecord } from '../../hooks/useRecord';
import { newClientId } from '../../services/outbox/items';
import NotLoaded from './NotLoaded';
import Page from './Page';
import Screen from './Screen';

/** Shows `Form` with the `live` record that `id` names or, with no id, with none and a new `id`. */
export default function RecordFormScreen({ title, collection, id, Form, ...props }) {
  const live = useRecord(collection, id);
  const [newId] = useState(newClientId);

  return (
    <Screen title={title}>
      {id && !live.row ? (
        <NotLoaded live={live} />
      ) : (
        <Page>
          <Form collection={collection} id={id ?? newId} live={live} {...props} />
        </Page>
      )}
    </Screen>
  );
}
