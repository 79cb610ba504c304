import {serializeValue} from '../../src/storage/serializeValue';

const [FIRST, SECOND, THIRD] = [{id: 'a'}, {id: ']'}, {id: '["'}];

test.each([
  ['grew', [FIRST, SECOND, THIRD]],
  ['is unchanged', [FIRST, SECOND]],
  ['shrank', [FIRST]],
  ['grew and had a record replaced', [FIRST, THIRD, SECOND]],
  ['became empty', []],
])('a list that %s gives the text of JSON.stringify', (change, records) => {
  serializeValue([FIRST, SECOND]);
  expect(serializeValue(records)).toBe(JSON.stringify(records));
});

test('a record is not serialized again when its list grows', () => {
  const record = {toJSON: jest.fn(() => 1)};
  serializeValue([record]);
  serializeValue([record, SECOND]);
  expect(record.toJSON).toHaveBeenCalledTimes(1);
});
