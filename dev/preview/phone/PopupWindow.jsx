import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import PopupPreview from '../../../src/layouts/PopupPreview';

const TOUCH_SLOP = 8;
const SWIPE_DISTANCE = 48;

const PopupWindow = ({model, onTap, onSwipe}) => {
  const {width} = useWindowDimensions();
  const [drag, setDrag] = useState(null);

  const startDrag = event => {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({startX: event.clientX, startY: event.clientY, x: 0, y: 0});
  };

  const moveDrag = event => drag && setDrag({...drag, x: event.clientX - drag.startX, y: event.clientY - drag.startY});

  const endDrag = event => {
    const distance = drag ? Math.hypot(event.clientX - drag.startX, event.clientY - drag.startY) : TOUCH_SLOP;
    setDrag(null);
    if (distance < TOUCH_SLOP) {
      onTap();
    } else if (distance > SWIPE_DISTANCE) {
      onSwipe();
    }
  };

  return (
    <section
      className="popup"
      aria-label="Battery popup"
      style={{translate: drag && `${drag.x}px ${drag.y}px`}}
      onPointerDown={startDrag}
      onPointerMove={moveDrag}
      onPointerUp={endDrag}
      onPointerCancel={() => setDrag(null)}
    >
      <PopupPreview model={model} width={width} />
    </section>
  );
};

export default PopupWindow;
