import { RouteError } from '@/core/services/routeService';
import { createRequestBudget } from '@/features/traffic/data/requestBudget';
import { at, jumpTo, passSeconds } from '@test/support/clock';
import { never } from '@test/support/phone';

const wanted = new AbortController().signal;
let budget;

beforeEach(() => {
  budget = createRequestBudget({ now: () => new Date() });
});

/** Queues requests, and returns the function that sends them. */
async function queue(count, kind, reply = async () => 'answer', signal = wanted) {
  const send = jest.fn(reply);
  for (let index = 0; index < count; index++) budget[kind](signal, send).catch(() => {});
  await passSeconds(0);
  return send;
}

test('no more than 50 requests go out in a minute', async () => {
  const send = await queue(60, 'driveTime');

  await passSeconds(60);

  expect(send).toHaveBeenCalledTimes(50);
});

test('waiting requests go out once the minute has passed', async () => {
  const send = await queue(60, 'driveTime');

  await passSeconds(61);

  expect(send).toHaveBeenCalledTimes(60);
});

test('the bar leaves ten requests a minute for the drive time', async () => {
  await queue(80, 'segment');

  expect(await queue(11, 'driveTime')).toHaveBeenCalledTimes(10);
});

test('a few quick edits do not keep the bar from finishing', async () => {
  await queue(4, 'driveTime');
  await queue(1, 'line');

  expect(await queue(40, 'segment')).toHaveBeenCalledTimes(40);
});

test('the bar never takes the last five requests', async () => {
  await queue(20, 'driveTime');

  expect(await queue(40, 'segment')).toHaveBeenCalledTimes(25);
});

test('at most five segments are in flight', async () => {
  expect(await queue(20, 'segment', never)).toHaveBeenCalledTimes(5);
});

test('the drive time does not wait behind segments in flight', async () => {
  await queue(20, 'segment', never);

  expect(await queue(1, 'driveTime')).toHaveBeenCalledTimes(1);
});

test('a request dropped while it waits is never sent', async () => {
  await queue(40, 'segment');
  const superseded = new AbortController();
  const send = await queue(10, 'segment', undefined, superseded.signal);

  superseded.abort();
  await passSeconds(120);

  expect(send).not.toHaveBeenCalled();
});

test('the bar sits out the minute after a refusal', async () => {
  await queue(1, 'driveTime', () => Promise.reject(new RouteError('rateLimited')));
  const send = await queue(1, 'segment');

  await passSeconds(60);
  expect(send).not.toHaveBeenCalled();

  await passSeconds(1);
  expect(send).toHaveBeenCalled();
});

test('an answer that spent an hour in a suspended app is a timeout', async () => {
  const answer = budget.driveTime(wanted, async () => jumpTo(at('08:00')));

  await expect(answer).rejects.toMatchObject({ code: 'timeout' });
});

test('setting the phone’s clock back does not lock the budget', async () => {
  await queue(50, 'driveTime');

  jumpTo(at('05:00'));

  expect(await queue(1, 'driveTime')).toHaveBeenCalled();
});

test('refinements leave four requests for a new route, Start and re-checks', async () => {
  await queue(50, 'refinement');

  expect(await queue(5, 'driveTime')).toHaveBeenCalledTimes(4);
});

test('a bar that was refused takes less of the next minute', async () => {
  await queue(1, 'segment', () => Promise.reject(new RouteError('rateLimited')));
  const send = await queue(40, 'segment');

  await passSeconds(120);

  expect(send).toHaveBeenCalledTimes(15);
});
