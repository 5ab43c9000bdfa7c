import { t } from '@muster/domain/words';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

const SCALE = 2.5;
const STEPS = { ArrowRight: 1, ArrowLeft: -1 };
const FRAME = { position: 'absolute', inset: 0, display: 'flex', overflow: 'auto' };
const PICTURE = {
  all: 'unset',
  outline: 'revert',
  position: 'relative',
  flex: 'none',
  margin: 'auto',
};

/** A click zooms in on that spot, and scrolling moves about. The arrow keys call `onStep(±1)`. */
export default function Zoomable({ size, readingZoom, onStep, children }) {
  const frame = useRef(null);
  const [spot, setSpot] = useState(null);
  const scale = spot ? Math.max(SCALE, readingZoom) : 1;

  useLayoutEffect(() => {
    if (!spot) return;
    const { scrollWidth, scrollHeight, clientWidth, clientHeight } = frame.current;
    frame.current.scrollTo(
      spot.x * scrollWidth - clientWidth / 2,
      spot.y * scrollHeight - clientHeight / 2,
    );
  }, [spot]);

  useEffect(() => {
    const onKeyDown = ({ key }) => !spot && key in STEPS && onStep(STEPS[key]);
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [spot, onStep]);

  const onClick = ({ nativeEvent: { offsetX, offsetY } }) =>
    setSpot(spot ? null : { x: offsetX / size.width, y: offsetY / size.height });

  return (
    <div ref={frame} style={FRAME}>
      <button
        aria-label={spot ? t('Zoom out') : t('Zoom in')}
        onClick={onClick}
        style={{
          ...PICTURE,
          width: size.width * scale,
          height: size.height * scale,
          cursor: spot ? 'zoom-out' : 'zoom-in',
        }}
      >
        {children}
      </button>
    </div>
  );
}
