import { Platform, ScrollView } from 'react-native';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** iOS drops a modal that opens while another closes, and an action may open one. */
export const afterClosing = (action) =>
  Platform.OS === 'ios' ? setTimeout(action, 100) : action();

/** A menu. Each of `actions` is `{ icon, label, tone, onPress }`, or false to leave it out. */
export default function ActionSheet({ title, actions, onClose, children }) {
  return (
    <Sheet menu title={title} onClose={onClose}>
      <ScrollView>
        {children}
        {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              afterClosing(onPress);
            }}
            {...row}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
