import {useEffect, useReducer, useState} from 'react';
import {PHONE_SIZES} from '../phoneSizes.mjs';
import SimulatorPanel from './SimulatorPanel';

const REFRESH_INTERVAL_MS = 250;

const PreviewPage = () => {
  const [frame, setFrame] = useState(null);
  const [display, setDisplay] = useState(() => ({
    colorScheme: window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    size: 'regular',
    fontScale: 1,
  }));
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const session = frame?.contentWindow.previewSession;

  // The simulator lives in the frame, which can reload by itself, so the panel polls it.
  useEffect(() => {
    const intervalId = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  useEffect(() => {
    session?.setFontScale(display.fontScale);
  }, [session, display.fontScale]);

  const showChanges = () => {
    session?.getSimulator().notifyChange();
    requestRender();
  };

  return (
    <div className="page">
      <main className="stage">
        <iframe
          ref={setFrame}
          className="phone"
          title="Phone"
          src="phone.html"
          style={{...PHONE_SIZES[display.size], colorScheme: display.colorScheme}}
        />
      </main>
      <button className="panel-toggle" aria-expanded={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Hide simulator' : 'Simulator'}
      </button>
      <aside
        className="panel"
        aria-label="Simulator"
        data-open={isPanelOpen}
        onClick={showChanges}
        onChange={showChanges}
      >
        {session && (
          <SimulatorPanel
            session={session}
            display={display}
            onDisplayChange={changes => setDisplay({...display, ...changes})}
          />
        )}
      </aside>
    </div>
  );
};

export default PreviewPage;
