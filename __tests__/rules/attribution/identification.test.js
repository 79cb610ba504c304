import {createIdentificationState, findIdentificationCandidate} from '../../../src/rules/attribution';
import {FOREIGN_CASE, FOREIGN_PAIR, OWN_CASE, OWN_PAIR, createObservation} from './createScene';

const NEAR_PAIR = {...OWN_PAIR, rssi: -50};

/** Each phase is [seconds, ...transmitters]. Returns the addresses that became the candidate, in order. */
function getCandidateAddresses(phases, protocol = 'apple') {
  const state = createIdentificationState();
  const addresses = phases
    .flatMap(([seconds, ...transmitters]) => Array(seconds).fill(transmitters))
    .flatMap((transmitters, second) => transmitters.map(transmitter => createObservation(transmitter, second * 1000)))
    .map(observation => findIdentificationCandidate(state, observation, protocol)?.mac)
    .filter(mac => mac !== undefined);
  return addresses.filter((mac, index) => mac !== addresses[index - 1]);
}

test('the second frame of a near open case returns that observation', () => {
  const state = createIdentificationState();
  const observation = createObservation({...OWN_CASE, modelId: '0x2720'}, 0);
  expect(findIdentificationCandidate(state, observation, 'apple')).toBeNull();
  expect(findIdentificationCandidate(state, observation, 'apple')).toBe(observation);
});

test.each([
  ['worn buds', NEAR_PAIR, 'apple'],
  ['headphones without a case', {mac: 'own', rssi: -50, modelId: '0x0A20', single: 60}, 'apple'],
  ['Fast Pair buds', {...NEAR_PAIR, protocol: 'fastPair'}, 'fastPair'],
])('%s next to the phone are found within 3 s', (_description, transmitter, protocol) => {
  expect(getCandidateAddresses([[3, transmitter]], protocol)).toEqual(['own']);
});

test.each([
  ['a distant open case', {...OWN_CASE, rssi: -60}],
  ['distant worn buds', OWN_PAIR],
  ['the other protocol', {...OWN_CASE, protocol: 'fastPair'}],
])('%s is no candidate', (_description, transmitter) => {
  expect(getCandidateAddresses([[30, transmitter]])).toEqual([]);
});

test('the stronger of two worn pairs is the candidate', () => {
  expect(getCandidateAddresses([[10, {...FOREIGN_PAIR, rssi: -54}, NEAR_PAIR]])).toEqual(['own']);
});

test('the candidate stays when another open case is up to 9 dB stronger', () => {
  expect(getCandidateAddresses([[30, OWN_CASE, {...FOREIGN_CASE, rssi: -39}]])).toEqual(['own']);
});

test('a pair that is 10 dB stronger replaces the candidate', () => {
  const foreignPair = {...FOREIGN_PAIR, rssi: -54};
  const phases = [
    [5, foreignPair],
    [10, foreignPair, {...OWN_PAIR, rssi: -44}],
  ];
  expect(getCandidateAddresses(phases)).toEqual(['foreign', 'own']);
});

test('an open case replaces a stronger worn pair', () => {
  const foreignPair = {...FOREIGN_PAIR, rssi: -35};
  const phases = [
    [5, foreignPair],
    [10, foreignPair, OWN_CASE],
  ];
  expect(getCandidateAddresses(phases)).toEqual(['foreign', 'own']);
});

test('a silent candidate is replaced after 10 s', () => {
  const phases = [
    [5, FOREIGN_CASE],
    [12, NEAR_PAIR],
  ];
  expect(getCandidateAddresses(phases)).toEqual(['foreign', 'own']);
});
