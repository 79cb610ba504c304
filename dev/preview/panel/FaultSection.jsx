import Buttons from './Buttons';
import Section from './Section';
import Toggle from './Toggle';

const FaultSection = ({simulator: {phone, app}}) => {
  const {keyValueStore, foregroundService, links, bleScanner, photos} = phone;

  return (
    <Section title="Faults" icon="alert-outline" isInitiallyOpen={false}>
      <Toggle
        label="Storage writes fail"
        isOn={keyValueStore.isWriteFailing()}
        onChange={keyValueStore.setWriteFailing}
      />
      <Toggle label="Storage reads fail" isOn={keyValueStore.isReadFailing()} onChange={keyValueStore.setReadFailing} />
      <Toggle
        label="Android refuses to start the service"
        isOn={foregroundService.isStartRefused()}
        onChange={foregroundService.setStartRefused}
      />
      <Toggle
        label="No maps app"
        isOn={!links.isMapsAppInstalled()}
        onChange={isOn => links.setMapsAppInstalled(!isOn)}
      />
      <Buttons
        actions={{
          'Fail the scan': bleScanner.failScan,
          'Delete the photo file': () => app.runInExternalActivity(() => photos.getUris().forEach(photos.removeFile)),
        }}
      />
    </Section>
  );
};

export default FaultSection;
