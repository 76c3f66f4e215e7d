import { expect, test } from 'vitest';
import { createGlide } from '../glide.ts';

const ORIGIN = { lat: 49, lon: -123, heading: 350 };
const TARGET = { lat: 49.002, lon: -123, heading: 10 };

function setUpGlide() {
  const poses = [];
  const pendingFrames = [];
  const glide = createGlide({
    initialPose: ORIGIN,
    drawPose: pose => poses.push(pose),
    requestFrame: callback => pendingFrames.push(callback),
  });
  function runFrames(...timesMs) {
    for (const timeMs of timesMs) {
      pendingFrames.splice(0).forEach(callback => callback(timeMs));
    }
  }
  return { glide, poses, pendingFrames, runFrames };
}

test('covers half the distance in half the duration', () => {
  const { glide, poses, runFrames } = setUpGlide();
  glide.moveTo(TARGET, 2000);
  runFrames(0, 1000);
  expect(poses.at(-1).lat).toBeCloseTo(49.001, 6);
});

test('ends exactly on the target and requests no more frames', () => {
  const { glide, poses, pendingFrames, runFrames } = setUpGlide();
  glide.moveTo(TARGET, 1000);
  runFrames(0, 1200);
  expect(poses.at(-1)).toEqual(TARGET);
  expect(pendingFrames).toHaveLength(0);
});

test('turns the shorter way through north', () => {
  const { glide, poses, runFrames } = setUpGlide();
  glide.moveTo(TARGET, 400);
  runFrames(0, 200);
  expect(poses.at(-1).heading).toBe(0);
});

test('continues from the drawn pose when a new target interrupts', () => {
  const { glide, poses, runFrames } = setUpGlide();
  glide.moveTo(TARGET, 1000);
  runFrames(0, 500);
  glide.moveTo({ ...TARGET, lat: 49.005 }, 1000);
  runFrames(600, 1100);
  expect(poses.at(-1).lat).toBeCloseTo(49.003, 6);
});

test.each([
  ['the duration is 0', TARGET, 0],
  ['the target is over a kilometer away', { ...TARGET, lat: 49.1 }, 1000],
])('jumps when %s', (_condition, target, durationMs) => {
  const { glide, poses } = setUpGlide();
  glide.moveTo(target, durationMs);
  expect(poses).toEqual([target]);
});

test('requests no frame for a parked car', () => {
  const { glide, pendingFrames } = setUpGlide();
  glide.moveTo({ ...ORIGIN }, 1000);
  expect(pendingFrames).toHaveLength(0);
});

test('draws nothing after stop', () => {
  const { glide, poses, runFrames } = setUpGlide();
  glide.moveTo(TARGET, 1000);
  glide.stop();
  runFrames(0, 500);
  expect(poses).toEqual([]);
});
