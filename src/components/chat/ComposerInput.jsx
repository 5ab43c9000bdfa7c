import BoundedTextInput from '../common/BoundedTextInput';

/** On a phone, Return makes a new line and the button sends. */
export default function ComposerInput({ onSend, onEditLast, ...props }) {
  return <BoundedTextInput multiline {...props} />;
}
