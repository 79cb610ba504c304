import {parseScenario} from '../../dev/commands/replay/parseScenario';
import {runScenario} from '../../dev/commands/replay/runScenario';
import {encodeAppleFrame} from '../../dev/encoders/appleFrame';

const macAddress = '02:00:00:00:00:01';
const DEVICE = {macAddress, displayName: 'Gym buds', protocol: 'apple', modelId: '0x0E20', color: 0};

const replay = scenario => runScenario(parseScenario(JSON.stringify(scenario)));

function createFrameEvents(state) {
  const manufacturerData = Buffer.from(encodeAppleFrame(state).manufacturerData).toString('hex');
  return [1000, 2000, 3000, 4000].map(atMs => ({
    atMs,
    type: 'advertisement',
    mac: '4A:00:00:00:00:01',
    rssi: -48,
    manufacturerData,
  }));
}

const CASE_EVENTS = [
  {atMs: 0, type: 'connect', macAddress},
  ...createFrameEvents({left: 80, right: 70, case: 10, leftPosition: 'case', lidOpen: true}),
  {atMs: 5000, type: 'disconnect', macAddress},
  {atMs: 30000, type: 'snapshot'},
];

test('a snapshot holds the levels', async () => {
  const {snapshots} = await replay({devices: [DEVICE], events: CASE_EVENTS});
  expect(snapshots[0].devices[macAddress].left).toEqual({
    level: 80,
    lastKnownLevel: 80,
    isCharging: true,
    isStale: false,
  });
});

test.each([
  ['leftBehind', {devices: [{...DEVICE, leftBehindEnabled: true}]}],
  ['lowCase', {devices: [DEVICE], alertSettings: {lowCaseEnabled: true}}],
])('a scenario can enable the %s notification', async (kind, scenario) => {
  const {effects} = await replay({...scenario, events: CASE_EVENTS});
  expect(effects.filter(effect => effect.type === 'notification')).toMatchObject([{macAddress, kind}]);
});

test('an invalid scenario is refused with the path of the field', () => {
  const text = JSON.stringify({devices: [], events: [{atMs: 0, type: 'playback'}]});
  expect(() => parseScenario(text)).toThrow('events.0.isPlaying: Required');
});

test('a file saved with a byte order mark is read', () => {
  expect(parseScenario('\uFEFF{"devices": [], "events": []}\r\n').events).toEqual([]);
});
