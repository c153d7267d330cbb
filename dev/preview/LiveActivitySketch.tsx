import type { LiveActivityContent } from '@/core/services/liveActivity';

type Props = { content: LiveActivityContent; isDue: boolean; now: Date };

/** Shows what the app sent to the Live Activity. The real layout is SwiftUI, and is not drawn here. */
export function LiveActivitySketch({ content, isDue, now }: Props) {
  const { bar, colors, departAtMs, spareUntilMs, text } = content;
  const timeUntil = (ms: number) =>
    new Date(Math.max(0, ms - now.getTime())).toISOString().slice(11, 19).replace(/^00:/, '');
  const footer = (
    <small className="line">
      <span>{text.drive}</span>
      <span>{text.checked}</span>
    </small>
  );

  if (isDue) {
    return (
      <div className="activity" style={{ background: colors.accent, color: colors.onAccent }}>
        <b>
          {text.appName} · {text.destination}
        </b>
        <div className="line">
          <strong style={{ color: colors.ground }}>{text.leaveNow}</strong>
          {spareUntilMs && `${timeUntil(spareUntilMs)} ${text.toSpare}`}
        </div>
        {footer}
      </div>
    );
  }
  return (
    <div className="activity" style={{ background: colors.ground, color: colors.text }}>
      <div className="line">
        <span>
          <b>{text.destination}</b>
          <br />
          {text.leaveAt} {text.departure} <b style={{ color: colors.warning }}>{text.delay}</b>
        </span>
        <strong style={{ color: text.delay ? colors.warning : colors.text }}>
          {timeUntil(departAtMs)}
        </strong>
      </div>
      <div className="bar" style={{ opacity: content.isBarDimmed ? 0.35 : 1 }}>
        {bar.map(({ color, height }, index) => (
          <i key={index} style={{ background: color, height }} />
        ))}
      </div>
      {footer}
    </div>
  );
}
