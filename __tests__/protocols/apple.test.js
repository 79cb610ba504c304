import {parseHex} from '../../dev/encoders/hex';
import {decodeAppleFrame, findUnknownAppleHeader} from '../../src/protocols/apple';

const ENCRYPTED_BLOCK = 'EE'.repeat(16);

/** The defaults are AirPods Pro in both ears, sent by the left bud: left 80, right 60, case unknown. */
const createMessage = ({model = '0E20', status = '2B', buds = '68', caseByte = '0F', lid = '01', color = '00'} = {}) =>
  `07 19 01 ${model} ${status} ${buds} ${caseByte} ${lid} ${color} 04 ${ENCRYPTED_BLOCK}`;
const createCloneMessage = batteryBytes => `07 13 01 0E20 75 AA 37 31 00 10 00 ${batteryBytes} 000000000000`;
const decodeMessage = message => decodeAppleFrame(parseHex(`4C00 ${message}`));
const decodeFields = fields => decodeMessage(createMessage(fields));

describe('levels', () => {
  test('a worn pair decodes to a frame with every key', () => {
    expect(decodeFields({color: '02'})).toEqual({
      protocol: 'apple',
      modelId: '0x0E20',
      color: 2,
      left: 80,
      right: 60,
      case: null,
      single: null,
      leftCharging: false,
      rightCharging: false,
      caseCharging: false,
      singleCharging: false,
      leftInEar: true,
      rightInEar: true,
      wornCount: 2,
      leftInCase: false,
      rightInCase: false,
      lidOpen: null,
      lidCounter: null,
      senderSide: 'left',
      isClone: false,
    });
  });

  test('the nibbles and charging bits swap when the right bud sends', () => {
    expect(decodeFields({status: '53', caseByte: '14'})).toMatchObject({
      senderSide: 'right',
      left: 60,
      right: 80,
      leftCharging: false,
      rightCharging: true,
    });
  });

  test('the case has its own nibble and charging bit', () => {
    expect(decodeFields({caseByte: '44'})).toMatchObject({case: 40, caseCharging: true});
  });

  test('nibble 0 is a level', () => {
    expect(decodeFields({buds: 'A0'})).toMatchObject({left: 0, right: 100});
  });

  test.each(['B', 'C', 'D', 'E', 'F'])('nibble %s is unknown and keeps its charging bit', nibble => {
    expect(decodeFields({buds: `${nibble}8`, caseByte: '2F'})).toMatchObject({right: null, rightCharging: true});
  });

  test('a model without a case battery ignores the case nibble', () => {
    expect(decodeFields({model: '2620', caseByte: '00'})).toMatchObject({left: 80, case: null, leftInCase: null});
  });

  test.each(['20', '00'])('a single-battery model reads the low nibble with status %s', status => {
    expect(decodeFields({model: '1720', status, buds: '07', caseByte: '10'})).toMatchObject({
      single: 70,
      singleCharging: true,
      left: null,
      right: null,
      case: null,
      senderSide: null,
    });
  });
});

describe('positions', () => {
  test.each([
    ['the left bud is primary and sends', '22', true, false],
    ['the right bud is primary and sends', '02', false, true],
    ['the left bud sends as the secondary', '72', false, true],
    ['the right bud sends as the secondary', '52', true, false],
  ])('the primary in-ear bit names the correct side when %s', (_description, status, leftInEar, rightInEar) => {
    expect(decodeFields({status})).toMatchObject({leftInEar, rightInEar, wornCount: 1});
  });

  test('a model without ear detection has no in-ear state', () => {
    expect(decodeFields({model: '1120'})).toMatchObject({leftInEar: null, rightInEar: null, wornCount: null});
  });

  test.each([
    ['2B', 1],
    ['22', 1],
    ['28', 1],
    ['21', 0],
    ['0B', 0],
    ['2F', 0],
  ])('AirPods Max with status %s have wornCount %i', (status, wornCount) => {
    expect(decodeFields({model: '0A20', status}).wornCount).toBe(wornCount);
  });

  test.each([
    ['35', true, true],
    ['25', true, true],
    ['73', true, false],
    ['33', false, true],
    ['13', true, false],
  ])('status %s gives leftInCase %s and rightInCase %s', (status, leftInCase, rightInCase) => {
    expect(decodeFields({status})).toMatchObject({leftInCase, rightInCase});
  });

  test('the position of a bud without a level is unknown', () => {
    expect(decodeFields({status: '22', buds: 'F8'})).toMatchObject({leftInCase: false, rightInCase: null});
  });

  test.each([
    ['F5', true],
    ['0D', false],
  ])('a sender in the case with lid byte %s reports lidOpen %s', (lid, lidOpen) => {
    expect(decodeFields({status: '73', lid})).toMatchObject({lidOpen, lidCounter: 5});
  });

  test('a sender outside the case does not know the lid', () => {
    expect(decodeFields({status: '33'})).toMatchObject({lidOpen: null, lidCounter: null});
  });
});

describe('clones', () => {
  test('the battery bytes replace the nibbles', () => {
    expect(decodeMessage(createCloneMessage('D5 2A FF'))).toMatchObject({
      isClone: true,
      left: 85,
      leftCharging: true,
      right: 42,
      rightCharging: false,
      case: null,
      caseCharging: false,
    });
  });

  test('the constant status byte gives no worn count and no position', () => {
    expect(decodeMessage(createCloneMessage('D5 2A 32'))).toMatchObject({wornCount: null, rightInCase: null});
  });
});

describe('framing', () => {
  test('the proximity message can follow another type', () => {
    expect(decodeMessage(`10 02 0719 ${createMessage()}`).left).toBe(80);
  });

  test('another company id is rejected', () => {
    expect(decodeAppleFrame(parseHex(`2D01 ${createMessage()}`))).toBeNull();
  });

  test.each([
    ['a truncated message', createMessage().slice(0, -2)],
    ['the pairing prefix', createMessage().replace('07 19 01', '07 19 00')],
    ['an AirTag prefix', createMessage().replace('07 19 01', '07 19 05')],
    ['an encrypted message', `07 11 06 ${ENCRYPTED_BLOCK}`],
    ['another length', createMessage().replace('07 19', '07 18')],
    ['a model id outside the table', createMessage({model: '7F20'})],
    ['a message without a known level', createMessage({buds: 'FF'})],
  ])('%s is rejected', (_description, message) => {
    expect(decodeMessage(message)).toBeNull();
  });
});

describe('findUnknownAppleHeader', () => {
  const findHeader = message => findUnknownAppleHeader(parseHex(`4C00 ${message}`));

  test('returns the bytes before the encrypted block', () => {
    expect(findHeader(createMessage({model: '7F20'}))).toBe('07 19 01 7F 20 2B 68 0F 01 00 04');
  });

  test.each([
    ['a model of the table', createMessage()],
    ['a model id that does not end in 0x20', createMessage({model: '7F21'})],
    ['a truncated message', createMessage({model: '7F20'}).slice(0, -2)],
  ])('returns null for %s', (_description, message) => {
    expect(findHeader(message)).toBeNull();
  });

  test('returns null without manufacturer data', () => {
    expect(findUnknownAppleHeader(null)).toBeNull();
  });
});
