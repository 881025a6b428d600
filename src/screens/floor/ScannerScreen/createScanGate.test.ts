import {createScanGate} from './createScanGate';

test('a code held in view is one scan', () => {
  const gate = createScanGate();
  const results = [0, 1500, 3000, 4500].map(nowMs =>
    gate.acceptFrame('pass', nowMs, false),
  );
  expect(results).toEqual([true, false, false, false]);
});

test('a code scans again after 2 s out of view', () => {
  const gate = createScanGate();
  gate.acceptFrame('pass', 0, false);
  expect(gate.acceptFrame('pass', 2000, false)).toBe(true);
});

test('a code in view scans again after a reset', () => {
  const gate = createScanGate();
  gate.acceptFrame('pass', 0, false);
  gate.reset();
  expect(gate.acceptFrame('pass', 100, false)).toBe(true);
});

test('a code held through a slow check is not scanned twice', () => {
  const gate = createScanGate();
  gate.acceptFrame('pass', 0, false);
  gate.acceptFrame('pass', 1500, true);
  expect(gate.acceptFrame('pass', 3000, false)).toBe(false);
});

test('a code that appears during another check is scanned after it', () => {
  const gate = createScanGate();
  gate.acceptFrame('first', 0, false);
  expect(gate.acceptFrame('second', 100, true)).toBe(false);
  expect(gate.acceptFrame('second', 200, false)).toBe(true);
});
