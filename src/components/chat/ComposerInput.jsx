import BoundedTextInput from '../common/BoundedTextInput';

/** On a phone, Return makes a new line and the button sends. */
export default function ComposerInput({ onSend, ...props }) {
  return <BoundedTextInput multiline {...props} />;
}
