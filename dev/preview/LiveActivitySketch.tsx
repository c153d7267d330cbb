import type { LiveActivityContent } from '@/core/services/liveActivity';

type Props = { content: LiveActivityContent; isDue: boolean; now: Date };

/** Shows what the app sent to the Live Activity. The real layout is SwiftUI, and is not drawn here. */
export function LiveActivitySketch({
  content: { bar, colors, departAtMs, text },
  isDue,
  now,
}: Props) {
  const timeLeft = new Date(Math.max(0, departAtMs - now.getTime())).toISOString().slice(11, 19);
  return (
    <div className="card" style={{ background: colors.ground, color: colors.text }}>
      <div className="line">
        <span>
          <b>{text.destination}</b>
          <br />
          {isDue ? text.leaveNow : `${text.leaveAt} ${text.departure} ${text.delay}`}
        </span>
        <strong style={{ color: isDue ? colors.accent : colors.text }}>
          {isDue ? text.appName : timeLeft.replace(/^00:/, '')}
        </strong>
      </div>
      <div className="bar">
        {bar.map(({ color, height }, index) => (
          <i key={index} style={{ background: color, height }} />
        ))}
      </div>
      <small className="line" style={{ color: colors.secondary }}>
        <span>{text.drive}</span>
        <span>{text.checked}</span>
      </small>
    </div>
  );
}
