import {useState} from 'react';
import Buttons from './Buttons';
import {describePastedFrame} from './describePastedFrame';
import Section from './Section';

const PastedFrameSection = ({device}) => {
  const {pastedHex} = device.getState();
  const [hexText, setHexText] = useState(pastedHex ?? '');
  const [errorMessage, setErrorMessage] = useState(null);

  const pasteFrame = text => {
    try {
      device.pasteFrame(text);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  };

  return (
    <Section title="Paste a frame" icon="pencil-outline" status={device.identity.name}>
      <textarea
        aria-label="Frame in hex"
        placeholder={
          device.identity.protocol === 'apple' ? 'Hex, with or without 4C00' : 'Service data of 0xFE2C, in hex'
        }
        rows={2}
        spellCheck={false}
        value={hexText}
        onChange={event => setHexText(event.target.value)}
      />
      <Buttons
        actions={{
          Broadcast: () => pasteFrame(hexText),
          ...(pastedHex && {'Use simulated frames': () => pasteFrame(null)}),
        }}
      />
      {errorMessage && (
        <p className="error" role="alert">
          {errorMessage}
        </p>
      )}
      {pastedHex && <p className="hint">{describePastedFrame(pastedHex, device.identity)}</p>}
    </Section>
  );
};

export default PastedFrameSection;
