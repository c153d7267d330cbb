import { useEffect, useReducer } from 'react';

import type { PendingNotification } from '@/core/services/notifier';

import type { Conditions } from '../standIns/conditions';
import { LiveActivitySketch } from './LiveActivitySketch';
import type { PreviewPhone } from './storedPhone';

const REDRAW_MS = 250;

// Read before the phone takes over the timers, so that the panel runs while the app is suspended.
const { setInterval: setOwnInterval } = globalThis;

const SWITCHES: { label: string; name: keyof Conditions; on: unknown; off: unknown }[] = [
  { label: 'Offline', name: 'mapFailure', on: 'unreachable', off: null },
  { label: 'Deny location', name: 'location', on: 'denied', off: 'granted' },
  { label: 'Deny notifications', name: 'notifications', on: 'denied', off: 'granted' },
  { label: 'Deny Live Activities', name: 'areActivitiesEnabled', on: false, off: true },
  { label: '12-hour clock', name: 'uses24HourClock', on: false, off: true },
];

export function Panel({ phone }: { phone: PreviewPhone }) {
  const { conditions, backgroundTask } = phone;
  const now = phone.services.clock.now();
  const isLocked = !phone.services.lifecycle.isForeground();
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setOwnInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  /** As on a phone, the world changes while the app is away. */
  function whileAway(change: () => void) {
    phone.lock();
    change();
    redraw();
    if (!isLocked) requestAnimationFrame(phone.unlock);
  }

  function tapNotification() {
    phone.unlock();
    phone.alerts.tap();
  }

  return (
    <aside>
      <h2>Stand-in phone, {stamp(now)}</h2>
      <div className="buttons">
        {[1, 10, 60].map((minutes) => (
          <button key={minutes} onClick={() => whileAway(() => phone.moveClock(minutes))}>
            +{minutes} min
          </button>
        ))}
        <button disabled={!backgroundTask.isRegistered} onClick={backgroundTask.run}>
          Grant a wake
        </button>
        <button disabled={phone.alerts.showing().length === 0} onClick={tapNotification}>
          Tap notification
        </button>
      </div>
      <label>
        <input type="checkbox" checked={isLocked} onChange={isLocked ? phone.unlock : phone.lock} />{' '}
        Lock
      </label>
      {SWITCHES.map(({ label, name, on, off }) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={conditions[name] === on}
            onChange={({ target }) =>
              whileAway(() => Object.assign(conditions, { [name]: target.checked ? on : off }))
            }
          />{' '}
          {label}
        </label>
      ))}
      <label>
        Drive time{' '}
        <input
          type="number"
          min={1}
          max={9999}
          defaultValue={conditions.driveSec ? conditions.driveSec / 60 : ''}
          onChange={({ target }) =>
            Object.assign(conditions, { driveSec: Math.round(target.valueAsNumber * 60) || null })
          }
        />{' '}
        min
      </label>

      <section aria-label="Live Activity">
        <h2>Live Activity content</h2>
        {phone.cards().map(({ id, content, showsLeaveNow }) => (
          <LiveActivitySketch key={id} content={content} isDue={showsLeaveNow} now={now} />
        ))}
      </section>
      <Notifications title="Delivered notifications" list={phone.alerts.delivered()} />
      <Notifications title="Pending notifications" list={phone.alerts.pending()} />

      <h2>Handed to iOS</h2>
      {phone.locationUpdates.isRunning && <p>Background location is on</p>}
      {phone.systemCalls.map((call, index) => (
        <p key={index}>{call}</p>
      ))}
    </aside>
  );
}

const stamp = (date: Date) => date.toLocaleTimeString('en-GB', { weekday: 'short' });

function Notifications({ title, list }: { title: string; list: PendingNotification[] }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {list.map((notification, index) => (
        <p key={index}>
          {stamp(notification.at)} <b>{notification.title}</b>
          <br />
          {notification.body}
        </p>
      ))}
    </section>
  );
}
