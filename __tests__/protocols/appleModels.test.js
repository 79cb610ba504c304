import {encodeAppleFrame} from '../../dev/encoders/appleFrame';
import {parseHex} from '../../dev/encoders/hex';
import {APPLE_MODELS, getAppleModel} from '../../src/protocols/appleModels';
import {decodeAdvertisement} from '../../src/protocols/decodeAdvertisement';

// To add a model, add its header from Troubleshoot and the levels that it had then (docs/models.md).
const HEADER_EXAMPLES = [
  ['07 19 01 24 20 0B 47 0F 01 00 04', {modelId: '0x2420', left: 40, right: 70, case: null}],
  ['07 19 01 17 20 00 03 00 01 01 04', {modelId: '0x1720', single: 30}],
];

test.each(HEADER_EXAMPLES)('the header %s decodes to %o', (header, expected) => {
  const manufacturerData = parseHex(`4C00 ${header} ${'00'.repeat(16)}`);
  expect(decodeAdvertisement({manufacturerData})).toMatchObject(expected);
});

test.each(Object.entries(APPLE_MODELS))('model %s reports the components that its row declares', (modelId, model) => {
  const frame = decodeAdvertisement(encodeAppleFrame({modelId, left: 80, right: 70, case: 60, single: 50}));
  expect(frame).toMatchObject({
    modelId,
    left: model.hasSplitBattery ? 80 : null,
    case: model.hasCase ? 60 : null,
    single: model.hasSplitBattery ? null : 50,
  });
  expect(frame.wornCount !== null).toBe(model.hasEarDetection);
});

test('every model id has the format of a stored modelId', () => {
  expect(Object.keys(APPLE_MODELS).filter(modelId => !/^0x[0-9A-F]{2}20$/.test(modelId))).toEqual([]);
});

test.each(['0x7F20', 'constructor', null])('getAppleModel(%s) is undefined', modelId => {
  expect(getAppleModel(modelId)).toBeUndefined();
});
