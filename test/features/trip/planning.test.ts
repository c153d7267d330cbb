import { at, jumpTo, passSeconds, passUntil, tomorrowAt, wheelAt } from '@test/support/clock';
import { HOME, PIER, STATION } from '@test/support/examples';
import { openPlanner, plan, plannedTrip, relaunch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';

describe('the drive time', () => {
  test.each([
    ['09:00', 2400, { travelSec: 1800, basis: 'forecast' }],
    ['08:11', 2400, { travelSec: 1800, basis: 'forecast' }],
    ['08:10', 2400, { travelSec: 2400, basis: 'live' }],
    ['08:10', 1200, { travelSec: 1800, basis: 'forecast' }],
  ])('at 07:00 for %s, when leaving now takes %i s, is %j', async (arriveBy, liveSec, drive) => {
    const { planner } = await plannedTrip(newPhone({ liveSec }), arriveBy);

    expect(planner.draft.get().estimate).toMatchObject(drive);
  });

  test('is tried four times when refused, after 2, 4 and 8 s', async () => {
    const { phone, planner } = await openPlanner(
      newPhone({ mapFailure: 'rateLimited', mapDelayMs: 0 }),
    );

    planner.setDestination(STATION);
    await passSeconds(50);

    expect(phone.requestsOf('forecast').map((request) => request.at.getSeconds())).toEqual([
      1, 3, 7, 15,
    ]);
  });
});

describe('requests', () => {
  test('a buffer change sends none', async () => {
    const { phone, planner } = await plannedTrip();
    const before = phone.map.requests.length;

    planner.edit({ bufferMin: 65 });
    await passSeconds(5);

    expect(phone.map.requests).toHaveLength(before);
  });

  test('a spin of the wheel sends one, even near departure', async () => {
    const { phone, planner } = await plannedTrip(newPhone(), '08:00');
    const before = phone.map.requests.length;

    for (const time of ['08:01', '08:02', '08:03']) {
      planner.turnWheel(wheelAt(time));
      await passSeconds(0.1);
    }
    await passSeconds(5);

    expect(phone.map.requests.slice(before)).toMatchObject([{ kind: 'forecast' }]);
  });

  test('baselines are fetched once, and current times every five minutes', async () => {
    const { phone } = await plannedTrip();

    await passUntil(at('07:14'));

    expect(phone.requestsOf('baseline')).toHaveLength(20);
    expect(phone.requestsOf('current')).toHaveLength(60);
  });

  test('the bar of a superseded route is dropped', async () => {
    const { phone, planner } = await openPlanner();
    plan(planner, STATION);
    await passSeconds(0.4);

    planner.setDestination(PIER);
    await passSeconds(100);

    expect(phone.requestsOf('current', 'baseline')).toHaveLength(5 + 40);
  });

  test('Start reuses the planner’s bar', async () => {
    const { phone, start } = await plannedTrip();

    await start();
    await passSeconds(100);

    expect(phone.requestsOf('line', 'current', 'baseline')).toHaveLength(41);
  });
});

describe('the arrival', () => {
  test('opens about an hour ahead', async () => {
    jumpTo(at('07:32'));
    const { planner } = await openPlanner();

    planner.setDestination(STATION);

    expect(planner.draft.get().arriveAt).toEqual(at('08:35'));
  });

  test('moves to the next day once it has passed', async () => {
    const { phone } = await plannedTrip();
    jumpTo(at('18:00'));

    const { planner } = await relaunch(phone);

    expect(planner.draft.get().arriveAt).toEqual(tomorrowAt('09:00'));
  });

  test('rounds down when five-minute steps are turned on', async () => {
    const { app, planner } = await plannedTrip(newPhone(), '09:04');

    app.settings.change({ fiveMinuteSteps: true });

    expect(planner.draft.get().arriveAt).toEqual(at('09:00'));
  });
});

test('a plan to Home follows Home when it moves', async () => {
  const { app, planner } = await openPlanner(newPhone({}, { places: [HOME] }));
  planner.setDestination(HOME);

  app.places.save(PIER, 'home');

  expect(planner.draft.get().destination).toMatchObject({ kind: 'home', lat: PIER.lat });
});

test('Start is judged again at the tap', async () => {
  const { countdown, start } = await plannedTrip();
  jumpTo(at('08:20'));

  await start();

  expect(countdown.trip.get()).toBeNull();
});

test('an arrival that passed behind another tab leaves no request running', async () => {
  const { phone, planner, leavePlanner } = await plannedTrip(newPhone(), '07:02');
  leavePlanner();
  await passUntil(at('07:03'));
  planner.show();
  await passSeconds(1);
  const before = phone.map.requests.length;

  planner.discard();
  await passSeconds(600);

  expect(phone.map.requests).toHaveLength(before);
});

test('a refreshed estimate is written to storage once', async () => {
  const { phone } = await plannedTrip();
  const write = jest.spyOn(phone.services.storage, 'setItem');

  await passSeconds(120);

  expect(write).toHaveBeenCalledTimes(1);
});
