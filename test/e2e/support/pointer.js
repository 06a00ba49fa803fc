const LONG_PRESS_MS = 450;
const FLING_TIMEOUT_MS = 150;
const STEP_COUNT = 12;

/** One finger on the page, as real touch events. */
class Finger {
  static async press(page, point) {
    const finger = new Finger(await page.context().newCDPSession(page), page);
    await finger.dispatch('touchStart', point);
    return finger;
  }

  constructor(session, page) {
    this.session = session;
    this.page = page;
  }

  async dispatch(type, point) {
    this.point = point;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }

  waitForLongPress() {
    return this.page.waitForTimeout(LONG_PRESS_MS);
  }

  async moveTo({x, y}) {
    const start = this.point;
    for (let step = 1; step <= STEP_COUNT; step++) {
      await this.dispatch('touchMove', {
        x: start.x + ((x - start.x) * step) / STEP_COUNT,
        y: start.y + ((y - start.y) * step) / STEP_COUNT,
      });
    }
  }

  /** The finger stops first: after a fling, Chromium swallows the next tap. */
  async release() {
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await this.dispatch('touchEnd');
  }
}

/** The mouse, with the methods of a Finger. */
class Mouse {
  static async press(page, {x, y}) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    return new Mouse(page);
  }

  constructor(page) {
    this.page = page;
  }

  waitForLongPress() {
    return this.page.waitForTimeout(LONG_PRESS_MS);
  }

  moveTo({x, y}) {
    return this.page.mouse.move(x, y, {steps: STEP_COUNT});
  }

  release() {
    return this.page.mouse.up();
  }
}

/** Presses with a finger on a touch screen, and with the mouse elsewhere. */
async function pressPointer(page, point) {
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  return (hasTouch ? Finger : Mouse).press(page, point);
}

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

module.exports = {getCenter, pressPointer};
