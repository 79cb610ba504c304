// Reads JSON lines of {"manufacturerData": HEX} or {"serviceData": HEX} from standard input and prints one JSON line
// for each: the decoded frame, or null. An invalid line also prints null, so that output and input stay aligned.
import {createInterface} from 'node:readline';
import {decodeAdvertisement} from '../../src/protocols/decodeAdvertisement';
import {parseHex} from '../encoders/hex';

function parseAdvertisement(line) {
  const {manufacturerData = null, serviceData = null} = JSON.parse(line) ?? {};
  if (manufacturerData === null && serviceData === null) {
    throw new Error('Expected an object with manufacturerData or serviceData');
  }
  return {
    manufacturerData: manufacturerData === null ? null : parseHex(manufacturerData),
    serviceData: serviceData === null ? null : parseHex(serviceData),
  };
}

function decodeLine(line, lineNumber) {
  try {
    return decodeAdvertisement(parseAdvertisement(line));
  } catch (error) {
    console.error(`Line ${lineNumber}: ${error.message}`);
    process.exitCode = 1;
    return null;
  }
}

let lineCount = 0;
createInterface({input: process.stdin}).on('line', line => {
  lineCount += 1;
  if (line.trim() !== '') {
    console.log(JSON.stringify(decodeLine(line, lineCount)));
  }
});
