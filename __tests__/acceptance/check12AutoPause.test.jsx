import {APPLE_DEVICE, OPEN_CASE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

const LEVELS = {left: 80, right: 80};

test('check 12: removing an earbud pauses playback, and reinserting it within a minute resumes it', async () => {
  const app = await renderApp({devices: [APPLE_DEVICE]});
  await app.press(/^Gym buds/);
  await app.press(/Device Settings/);
  await app.toggleSwitch('Auto pause');
  await app.connect(APPLE_DEVICE);
  await app.broadcast(APPLE_DEVICE, {...LEVELS, ...OPEN_CASE});
  await app.broadcast(APPLE_DEVICE, LEVELS);
  await app.perform(() => app.phone.media.setPlaying(true));

  await app.broadcast(APPLE_DEVICE, {...LEVELS, rightPosition: 'hand', seconds: 30});
  expect(app.phone.media.isPlaying()).toBe(false);

  await app.broadcast(APPLE_DEVICE, LEVELS);
  expect(app.phone.media.isPlaying()).toBe(true);
});
