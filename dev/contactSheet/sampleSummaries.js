const LABELS = {left: 'Left', right: 'Right', case: 'Case', single: 'Battery'};
const CHARGING = {isCharging: true};
const STALE = {isStale: true};

const createComponent = (key, level, overrides) => ({
  key,
  label: LABELS[key],
  level,
  lastKnownLevel: level,
  isCharging: false,
  isStale: false,
  receivedAt: level === null ? null : Date.UTC(2027, 0, 11, 9, 41),
  ...overrides,
});

const createSplitComponents = (levels, overrides = []) =>
  levels.map((level, index) => createComponent(['left', 'right', 'case'][index], level, overrides[index]));

const createSummary = (components, overrides) => ({
  deviceId: 'sample',
  name: 'Gym buds',
  url: 'earmark://device/sample',
  formFactor: 'earbuds',
  components,
  hasReading: true,
  isStale: false,
  isConnected: true,
  readingTimeText: '09:41',
  estimateText: 'About 4 h 10 min left',
  description: components.map(({label, level}) => `${label} ${level ?? 'unknown'}`).join(', '),
  ...overrides,
});

const HEADPHONES = {name: 'Studio', formFactor: 'headphones', estimateText: 'About 28 h 40 min left'};
const NO_READING = {hasReading: false, isConnected: false, readingTimeText: null, estimateText: null};

/** One DeviceSummary for each state that a layout draws differently, with the widest texts that it can receive. */
export const SAMPLE_SUMMARIES = {
  typical: createSummary(createSplitComponents([80, 70, 40], [null, null, CHARGING])),
  full: createSummary(createSplitComponents([100, 100, 100], [CHARGING, CHARGING, CHARGING]), {
    readingTimeText: '10:48 AM',
  }),
  low: createSummary(createSplitComponents([15, 0, 5], [null, CHARGING]), {estimateText: 'About 40 min left'}),
  unknown: createSummary(createSplitComponents([62, 34, null], [null, null, {lastKnownLevel: 100}]), {
    estimateText: null,
  }),
  stale: createSummary(createSplitComponents([64, 18, 91], [STALE, STALE, STALE]), {
    isStale: true,
    isConnected: false,
    readingTimeText: '28 May 10:48 AM',
    estimateText: null,
  }),
  noReading: createSummary(createSplitComponents([null, null, null]), NO_READING),
  longName: createSummary(createSplitComponents([90, 90, 60]), {name: 'Wireless Noise Cancelling Earbuds Mark 2'}),
  markupName: createSummary(createSplitComponents([50, 40, 30]), {name: `<b>&"'</b> سماعاتي 🎧`, isConnected: false}),
  twoBuds: createSummary(createSplitComponents([100, 20])),
  single: createSummary([createComponent('single', 100, CHARGING)], HEADPHONES),
  singleLow: createSummary([createComponent('single', 12)], {estimateText: null, isConnected: false}),
  singleNoReading: createSummary([createComponent('single', null)], {...HEADPHONES, ...NO_READING}),
};
