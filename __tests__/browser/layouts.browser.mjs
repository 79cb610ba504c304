import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {findLayoutFaults} from '../../dev/contactSheet/findLayoutFaults.mjs';
import {openContactSheet} from '../../dev/contactSheet/openContactSheet.mjs';

let contactSheet;

before(async () => {
  contactSheet = await openContactSheet();
});

after(() => contactSheet?.close());

test('no popup or widget clips or overlaps its content', async context => {
  const {page, pageErrors, sheetNames, showSheet} = contactSheet;
  for (const sheetName of sheetNames) {
    await context.test(sheetName, async () => {
      await showSheet(sheetName);

      assert.ok((await page.getByTestId('case').count()) > 0);
      assert.deepEqual(await page.evaluate(findLayoutFaults), []);
    });
  }
  assert.deepEqual(pageErrors, []);
});

const FAULTY_STYLES = {
  'is cut off': {width: '8px'},
  overlaps: {marginTop: '100px'},
  'leaves the card': {marginTop: '300px'},
};

for (const [expectedFault, style] of Object.entries(FAULTY_STYLES)) {
  test(`the check reports a caption that ${expectedFault}`, async () => {
    const {page, showSheet} = contactSheet;
    await showSheet('widget-s-smallest');
    await showSheet('popup-320');
    const caption = page.getByText('Left', {exact: true}).first();
    await caption.evaluate((element, changes) => Object.assign(element.style, changes), style);

    assert.match((await page.evaluate(findLayoutFaults)).join('\n'), new RegExp(`"Left" ${expectedFault}`));
  });
}
