// Usage: npm run --silent replay -- FILE...
import {readFileSync} from 'node:fs';
import {runScenario} from './replay/runScenario';
import {parseScenario} from './replay/parseScenario';

async function replayFiles(filePaths) {
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run --silent replay -- FILE...');
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await runScenario(parseScenario(readFileSync(filePath, 'utf8')))));
    } catch (error) {
      throw new Error(`${filePath}: ${error.message}`, {cause: error});
    }
  }
}

replayFiles(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
