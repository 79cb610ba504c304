import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put chromium on PATH, or set CHROMIUM_PATH to an existing executable.');
  }
  return executablePath;
};

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-pings'],
  });
