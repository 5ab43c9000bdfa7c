// What happens to people now and then, brought about on purpose.

/** Runs in the page, whose own timer keeps the gap however busy the machine is. */
function repeatNextTap(gap) {
  function tapAgain({ clientX, clientY }) {
    const target = document.elementFromPoint(clientX, clientY);
    for (const type of ['mousedown', 'mouseup', 'click']) {
      const buttons = Number(type === 'mousedown');
      target.dispatchEvent(new MouseEvent(type, { bubbles: true, clientX, clientY, buttons }));
    }
  }
  window.secondTap = new Promise((resolve) => {
    const onTap = (tap) => setTimeout(() => resolve(tapAgain(tap)), gap);
    window.addEventListener('mouseup', onTap, { capture: true, once: true });
  });
}

/** Taps a control, and `gap` milliseconds later whatever is at that spot by then. */
export async function doubleTap(control, gap = 250) {
  await control.page().evaluate(repeatNextTap, gap);
  await control.click();
  await control.page().evaluate(() => window.secondTap);
}

/** The next write or call that holds `text` reaches the server, and its answer does not come back. */
export async function loseAnswerTo(page, text) {
  let isLost = false;
  await page.route(/documents:commit|us-central1/, async (route) => {
    if (isLost || !route.request().postData()?.includes(text)) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
