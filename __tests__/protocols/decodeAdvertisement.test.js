import fc from 'fast-check';
import {encodeAppleFrame} from '../../dev/encoders/appleFrame';
import {encodeFastPairFrame} from '../../dev/encoders/fastPairFrame';
import {findUnknownAppleHeader} from '../../src/protocols/apple';
import {APPLE_MODELS} from '../../src/protocols/appleModels';
import {decodeAdvertisement} from '../../src/protocols/decodeAdvertisement';
import {createFrame} from '../../src/protocols/frame';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 2000};

const arbitraryBytes = fc.uint8Array({maxLength: 40, size: 'max'});
const prependBytes = prefixArbitrary =>
  fc.tuple(prefixArbitrary, arbitraryBytes).map(([prefix, bytes]) => Uint8Array.from([...prefix, ...bytes]));

// Uniform bytes almost never pass the header checks, so half of the inputs start with a valid header.
const appleHeader = fc
  .tuple(fc.constantFrom(0x19, 0x13), fc.constantFrom(...Object.keys(APPLE_MODELS), '0x7F20'))
  .map(([length, modelId]) => [0x4c, 0x00, 0x07, length, 0x01, Math.floor(Number(modelId) / 256), 0x20]);
const fastPairBytes = fc
  .tuple(fc.constantFrom(0x33, 0x34, 0x13), fc.uint8Array({maxLength: 5}))
  .map(([fieldHeader, bytes]) => Uint8Array.from([0x00, 0x11, 0xab, fieldHeader, ...bytes]));

const arbitraryLevel = fc.integer({min: 0, max: 100});
const arbitraryPosition = fc.constantFrom('ear', 'hand', 'case');
const arbitraryState = fc.record({
  left: arbitraryLevel,
  right: arbitraryLevel,
  case: arbitraryLevel,
  caseCharging: fc.boolean(),
  leftPosition: arbitraryPosition,
  rightPosition: arbitraryPosition,
  senderSide: fc.constantFrom('left', 'right'),
  lidOpen: fc.boolean(),
});

function expectValidFrame(frame) {
  const levels = [frame.left, frame.right, frame.case, frame.single].filter(level => level !== null);
  expect(Object.keys(frame)).toEqual(Object.keys(createFrame(frame.protocol)));
  expect(Object.values(frame)).not.toContain(undefined);
  expect(levels).not.toEqual([]);
  expect(levels.filter(level => !Number.isInteger(level) || level < 0 || level > 100)).toEqual([]);
}

test.each([
  ['manufacturerData', prependBytes(appleHeader)],
  ['serviceData', fastPairBytes],
])('arbitrary %s decodes to null or to a valid frame', (key, plausibleBytes) => {
  let frameCount = 0;
  fc.assert(
    fc.property(fc.oneof(arbitraryBytes, plausibleBytes), bytes => {
      const frame = decodeAdvertisement({[key]: bytes});
      if (frame !== null) {
        frameCount += 1;
        expectValidFrame(frame);
      }
    }),
    PROPERTY_OPTIONS,
  );
  expect(frameCount).toBeGreaterThan(50);
});

test('the header of arbitrary manufacturer data is null or 11 bytes', () => {
  fc.assert(
    fc.property(fc.oneof(arbitraryBytes, prependBytes(appleHeader)), bytes => {
      expect(String(findUnknownAppleHeader(bytes))).toMatch(/^(null|07( [0-9A-F]{2}){10})$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every Apple state survives encoding and decoding, in 10-point steps', () => {
  const roundDown = level => level - (level % 10);
  fc.assert(
    fc.property(arbitraryState, state => {
      expect(decodeAdvertisement(encodeAppleFrame(state))).toMatchObject({
        left: roundDown(state.left),
        right: roundDown(state.right),
        case: roundDown(state.case),
        caseCharging: state.caseCharging,
        leftInEar: state.leftPosition === 'ear',
        rightInEar: state.rightPosition === 'ear',
        leftInCase: state.leftPosition === 'case',
        rightInCase: state.rightPosition === 'case',
        leftCharging: state.leftPosition === 'case',
        rightCharging: state.rightPosition === 'case',
        lidOpen: state[`${state.senderSide}Position`] === 'case' ? state.lidOpen : null,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('every Fast Pair state survives encoding and decoding', () => {
  fc.assert(
    fc.property(arbitraryState, ({leftPosition, rightPosition, senderSide, ...state}) => {
      expect(decodeAdvertisement(encodeFastPairFrame({...state, leftPosition, rightPosition}))).toMatchObject({
        ...state,
        leftCharging: leftPosition === 'case',
        rightCharging: rightPosition === 'case',
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test("service data is decoded when the manufacturer data is another vendor's", () => {
  const {serviceData} = encodeFastPairFrame({left: 81});
  expect(decodeAdvertisement({manufacturerData: Uint8Array.of(0x2d, 0x01, 0x04), serviceData}).left).toBe(81);
});

test('an advertisement without data gives no frame', () => {
  expect(decodeAdvertisement({manufacturerData: null, serviceData: null})).toBeNull();
});
