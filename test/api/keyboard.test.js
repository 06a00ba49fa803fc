import {getCoveredHeight} from '../../src/api/keyboard';

const WINDOW_SIZE = {width: 800, height: 1000};

test.each([
  ['docked', {screenY: 700, width: 800, height: 300}, 300],
  ['partly below the window', {screenY: 900, width: 1200, height: 300}, 100],
  ['below the window', {screenY: 1100, width: 1200, height: 300}, 0],
  ['floating', {screenY: 750, width: 320, height: 250}, 0],
  ['undocked', {screenY: 400, width: 800, height: 300}, 0],
  ['hidden', null, 0],
])('measures a keyboard that is %s', (_, frame, expected) => {
  expect(getCoveredHeight(frame, WINDOW_SIZE)).toBe(expected);
});
