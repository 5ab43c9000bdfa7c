import { mdiDownloadOutline } from '@mdi/js';
import { useAction } from '../../hooks/useAction';
import { download } from '../../services/backend/download';
import Button from './Button';
import Stack from './Stack';

function ExportButton({ action, input, format }) {
  const [run, isBusy] = useAction(() => download(action, { ...input, format }));
  return (
    <Button
      grow
      variant="outlined"
      icon={mdiDownloadOutline}
      label={format.toUpperCase()}
      isBusy={isBusy}
      onPress={run}
    />
  );
}

/** Downloads what the export `action` makes of `input`, in either format. */
export default function ExportButtons(props) {
  return (
    <Stack row>
      <ExportButton format="xlsx" {...props} />
      <ExportButton format="csv" {...props} />
    </Stack>
  );
}
