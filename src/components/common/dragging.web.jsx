// The browser's own drag and drop, whose events react-native-web does not pass on.
import { useState } from 'react';

const TYPE = 'application/x-muster';

let carried = null;

function pickUp(value, { dataTransfer }) {
  carried = value;
  dataTransfer.setData(TYPE, TYPE);
}

/** Its `value` goes to the DropZone that it is dropped on. With none, it stays where it is. */
export const Draggable = ({ value, children }) => (
  <div
    style={STRETCHED}
    draggable={Boolean(value)}
    onDragStart={(event) => value && pickUp(value, event)}
  >
    {children}
  </div>
);

/** `children` is a function of whether something is held over it. */
export function DropZone({ onDrop, children }) {
  const [isOver, setIsOver] = useState(false);
  const taking = (take) => (event) => {
    if (!event.dataTransfer.types.includes(TYPE)) return;
    event.preventDefault();
    take();
  };
  function drop() {
    setIsOver(false);
    onDrop(carried);
  }

  return (
    <div
      style={ZONE}
      onDragOver={taking(() => setIsOver(true))}
      onDragLeave={() => setIsOver(false)}
      onDrop={taking(drop)}
    >
      {children(isOver)}
    </div>
  );
}

const STRETCHED = { display: 'flex', flexDirection: 'column' };
const ZONE = { flex: 1, minWidth: 0, display: 'flex' };
