import {spawnSync} from 'node:child_process';
import {resolve} from 'node:path';
import {encodeAppleFrame} from '../../../dev/encoders/appleFrame';
import {encodeFastPairFrame} from '../../../dev/encoders/fastPairFrame';
import {formatHex} from '../../../dev/encoders/hex';

const APPLE_LINE = JSON.stringify({manufacturerData: formatHex(encodeAppleFrame({left: 80}).manufacturerData)});
const FAST_PAIR_LINE = JSON.stringify({serviceData: formatHex(encodeFastPairFrame({left: 75}).serviceData)});

function runDecodeCommand(lines) {
  const {status, stdout, stderr} = spawnSync(process.execPath, ['-r', '@babel/register', 'dev/commands/decode.js'], {
    cwd: resolve(__dirname, '../../..'),
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  const outputLines = stdout.trim().split('\n');
  return {status, stderr, leftLevels: outputLines.map(line => JSON.parse(line)?.left ?? null)};
}

test('prints a frame or null for each input line', () => {
  const {status, leftLevels} = runDecodeCommand([APPLE_LINE, '{"serviceData": "0000"}', '', FAST_PAIR_LINE]);
  expect(leftLevels).toEqual([80, null, 75]);
  expect(status).toBe(0);
});

test('reports each invalid line by number, decodes the rest and exits with 1', () => {
  const {status, stderr, leftLevels} = runDecodeCommand(['4c00', '{"serviceData": "zz"}', '{}', APPLE_LINE]);
  expect(leftLevels).toEqual([null, null, null, 80]);
  expect(stderr).toMatch(
    /Line 1: .*JSON.*\nLine 2: Invalid hex "zz".*\nLine 3: Expected an object with manufacturerData/,
  );
  expect(status).toBe(1);
});
