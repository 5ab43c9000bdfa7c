import { noteTap } from '../../utils/lastTap';

/**
 * On a computer, a right-click does what a long press does. A double tap counts once, unless the
 * control is `repeatable`: it stays in place, and is meant for quick taps.
 */
export function withPressHandlers({ repeatable = false, onPress, ...props }) {
  function press(event) {
    if (!repeatable) noteTap(event);
    onPress?.(event);
  }

  function onContextMenu(event) {
    event.preventDefault();
    props.onLongPress();
  }
  return { onPress: press, onContextMenu: props.onLongPress && onContextMenu, ...props };
}
