import { createStore } from 'zustand';

import { keepRunning } from '@/core/keepRunning';

test('a job that asks for another as it starts is stopped, and the other runs alone', () => {
  const wanted = createStore(() => 'first');
  const running = new Set();

  keepRunning([wanted], () => {
    const key = wanted.getState();
    function start() {
      running.add(key);
      wanted.setState('second');
      return () => running.delete(key);
    }
    return { key, start };
  });

  expect([...running]).toEqual(['second']);
});
