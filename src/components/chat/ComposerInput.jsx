import { TextInput } from 'react-native';

/** On a phone, Return makes a new line and the button sends. */
export default function ComposerInput({ onSend, ...props }) {
  return <TextInput multiline {...props} />;
}
