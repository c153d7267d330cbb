import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundRefresh } from '@/phone/backgroundRefresh';
import { at } from '@test/support/clock';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const apple = { requestRefresh: jest.fn() };
const background = createBackgroundRefresh(apple);

function wakeTo(task) {
  background.define(task);
  return jest.mocked(defineTask).mock.lastCall[1]();
}

test('a wake runs the task, and reports success', async () => {
  const task = jest.fn();

  expect(await wakeTo(task)).toBe(1);
  expect(task).toHaveBeenCalled();
});

test('the task is registered at the shortest interval', async () => {
  await background.setRegistered(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('recheck-trip', { minimumInterval: 15 });
});

test('the task is unregistered only once its own wake is over', async () => {
  await wakeTo(() => background.setRegistered(false));
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  await background.setRegistered(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('recheck-trip');
});

test.each([
  [at('07:35'), at('07:35').getTime()],
  [null, null],
])('a refresh from %p reaches Swift as %p', async (from, fromMs) => {
  await background.requestRefresh(from);

  expect(apple.requestRefresh).toHaveBeenCalledWith(fromMs);
});
