import {
  Circle,
  HStack,
  Image,
  ProgressView,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityContent } from '@/core/services/liveActivity';

/**
 * Every presentation of the Live Activity. The function is stored as a string and run in the
 * widget extension, so it can use only its arguments and @expo/ui, and cannot be split up.
 */
export function countdownLayout(
  activity: LiveActivityContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';

  const HOUR_MS = 3600000;
  const WARNING_SYMBOL = 'exclamationmark.triangle.fill';
  const { colors, text, departAtMs, spareUntilMs } = activity;
  const isDue = activity.isDue || environment.isStale === true;
  const isWarned = !isDue && text.delay !== '';
  const timerColor = isWarned ? colors.warning : colors.text;
  const islandColor = isWarned ? colors.warning : colors.accent;
  const ground = activityBackgroundTint(isDue ? colors.accent : colors.ground);

  function words(content: string, size: number, color: string, weight: 'regular' | 'bold') {
    const look = [font({ size, weight }), foregroundStyle(color)];
    return <Text modifiers={look.concat([lineLimit(1), minimumScaleFactor(0.7)])}>{content}</Text>;
  }

  function timer(
    fromMs: number,
    toMs: number,
    size: number,
    color: string,
    alignment: 'leading' | 'trailing',
  ) {
    // Timer text fills any width that it is offered, so it gets just enough for its longest value.
    let widthPerPoint = 3.1;
    if (toMs - fromMs >= HOUR_MS) widthPerPoint = 4.1;
    if (toMs - fromMs >= 10 * HOUR_MS) widthPerPoint = 4.8;
    return (
      <Text
        countsDown
        // A reversed range draws nothing.
        timerInterval={{ lower: new Date(Math.min(fromMs, toMs)), upper: new Date(toMs) }}
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.6),
          multilineTextAlignment(alignment),
          frame({ width: size * widthPerPoint, alignment }),
        ]}
      />
    );
  }

  function countdown(size: number, alignment: 'leading' | 'trailing') {
    return timer(activity.checkedAtMs, departAtMs, size, timerColor, alignment);
  }

  function symbol(
    name: LiveActivityContent['symbol'] | typeof WARNING_SYMBOL,
    size: number,
    color: string,
  ) {
    return (
      <Image systemName={name} size={size} color={color} modifiers={[accessibilityHidden()]} />
    );
  }

  function destination(size: number) {
    return (
      <HStack spacing={6}>
        {symbol(activity.symbol, size - 2, colors.accent)}
        {words(text.destination, size, colors.text, 'bold')}
      </HStack>
    );
  }

  function departure(size: number) {
    return (
      <HStack spacing={4} modifiers={[accessibilityElement('combine')]}>
        {words(text.leaveAt, size, colors.secondary, 'regular')}
        <HStack modifiers={[layoutPriority(1)]}>
          {words(text.departure, size, colors.accent, 'bold')}
        </HStack>
        {isWarned ? symbol(WARNING_SYMBOL, size - 3, colors.warning) : null}
        {isWarned ? words(text.delay, size, colors.warning, 'bold') : null}
      </HStack>
    );
  }

  function footer(color: string) {
    return (
      <HStack spacing={8}>
        {words(text.drive, 12, color, 'regular')}
        <Spacer minLength={0} />
        {words(text.checked, 12, color, 'regular')}
      </HStack>
    );
  }

  const countingDown = (
    <VStack spacing={10}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={2}>
          {destination(17)}
          {departure(14)}
        </VStack>
        <Spacer minLength={0} />
        {countdown(34, 'trailing')}
      </HStack>
      <HStack
        alignment="bottom"
        spacing={3}
        modifiers={[
          accessibilityElement('ignore'),
          accessibilityLabel(text.traffic),
          opacity(activity.isBarDimmed ? 0.35 : 1),
        ]}
      >
        {activity.bar.map((segment, index) => (
          <RoundedRectangle
            key={index}
            cornerRadius={3}
            modifiers={[foregroundStyle(segment.color), frame({ height: segment.height * 0.75 })]}
          />
        ))}
      </HStack>
      {footer(colors.secondary)}
    </VStack>
  );

  // The Lock Screen turns yellow and the island stays black, so each passes its own inks.
  function atZero(ink: string, headlineInk: string) {
    return (
      <VStack spacing={10}>
        <HStack spacing={8}>
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={4} modifiers={[accessibilityElement('combine')]}>
              <HStack modifiers={[layoutPriority(1)]}>
                {words(text.appName, 17, ink, 'bold')}
              </HStack>
              {words('·', 17, ink, 'bold')}
              {words(text.destination, 17, ink, 'bold')}
            </HStack>
            {words(text.leaveNow, 32, headlineInk, 'bold')}
          </VStack>
          <Spacer minLength={0} />
          {spareUntilMs ? (
            <VStack alignment="trailing" spacing={0} modifiers={[accessibilityElement('combine')]}>
              {timer(departAtMs, spareUntilMs, 26, ink, 'trailing')}
              {words(text.toSpare, 12, ink, 'regular')}
            </VStack>
          ) : null}
        </HStack>
        {footer(ink)}
      </VStack>
    );
  }

  // Like a clock face, the ring is full until the last hour.
  const ring = (
    <ProgressView
      countsDown
      timerInterval={{ lower: new Date(departAtMs - HOUR_MS), upper: new Date(departAtMs) }}
      modifiers={[progressViewStyle('circular'), labelsHidden(), tint(islandColor)]}
    />
  );

  // Padding goes on stacks, because expo-widgets applies a Text's modifiers twice.
  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), ground]}>
        {isDue ? atZero(colors.onAccent, colors.ground) : countingDown}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 6 }), ground]}>
        {isDue ? words(text.appName, 14, colors.onAccent, 'bold') : destination(14)}
        {isDue ? words(text.leaveNow, 22, colors.ground, 'bold') : countdown(24, 'leading')}
        {isDue ? words(text.destination, 12, colors.onAccent, 'regular') : departure(12)}
      </VStack>
    ),
    compactLeading: (
      <Image
        systemName={isWarned ? WARNING_SYMBOL : 'car.fill'}
        size={15}
        color={islandColor}
        modifiers={[accessibilityLabel(isWarned ? text.delay : text.destination)]}
      />
    ),
    compactTrailing: isDue ? words(text.go, 15, colors.accent, 'bold') : countdown(14, 'trailing'),
    minimal: (
      <VStack
        modifiers={[
          frame({ width: 22, height: 22 }),
          accessibilityElement('ignore'),
          accessibilityLabel(isDue ? text.leaveNow : `${text.leaveAt} ${text.departure}`),
        ]}
      >
        {isDue ? <Circle modifiers={[foregroundStyle(colors.accent)]} /> : ring}
      </VStack>
    ),
    // The bottom region alone has the island's full width, clear of the camera.
    expandedBottom: (
      <VStack modifiers={[padding({ horizontal: 8 })]}>
        {isDue ? atZero(colors.text, colors.accent) : countingDown}
      </VStack>
    ),
  };
}
