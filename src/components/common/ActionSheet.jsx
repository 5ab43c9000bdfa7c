import { ScrollView } from 'react-native';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu. Each of `actions` is `{ icon, label, tone, onPress }`, or false to leave it out. */
export default function ActionSheet({ title, actions, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {children}
        {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
