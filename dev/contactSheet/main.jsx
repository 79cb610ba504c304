/* global document */
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import '../preview/fonts.css';
import ContactSheet from './ContactSheet';
import {SHEETS} from './layoutCases';

const root = createRoot(document.getElementById('root'));

async function showSheet(sheetName) {
  await Promise.all([...document.fonts].map(font => font.load()));
  flushSync(() => root.render(<ContactSheet key={sheetName} cases={SHEETS[sheetName]} />));
}

window.contactSheet = {sheetNames: Object.keys(SHEETS), showSheet};
