import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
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

  const { colors, text } = activity;
  const isDue = activity.isDue || environment.isStale === true;

  function words(content: string, size: number, color: string, weight: 'regular' | 'bold') {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {content}
      </Text>
    );
  }

  // Timer text fills any width that it is offered, so it gets just enough for its longest value.
  function timerWidth(size: number) {
    const hoursLeft = (activity.departAtMs - activity.checkedAtMs) / 3600000;
    if (hoursLeft >= 10) return size * 4.8;
    return hoursLeft >= 1 ? size * 4.1 : size * 3.1;
  }

  function timer(size: number, alignment: 'leading' | 'trailing') {
    return (
      <Text
        countsDown
        // A reversed range draws nothing.
        timerInterval={{
          lower: new Date(Math.min(activity.checkedAtMs, activity.departAtMs)),
          upper: new Date(activity.departAtMs),
        }}
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(colors.text),
          lineLimit(1),
          minimumScaleFactor(0.6),
          multilineTextAlignment(alignment),
          frame({ width: timerWidth(size), alignment }),
        ]}
      />
    );
  }

  function atZero(content: string, size: number) {
    return (
      <Text
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          foregroundStyle(colors.accent),
          lineLimit(1),
          minimumScaleFactor(0.6),
          layoutPriority(1),
        ]}
      >
        {content}
      </Text>
    );
  }

  function destination(size: number) {
    return (
      <HStack spacing={6}>
        <Image
          systemName={activity.symbol}
          size={size - 2}
          color={colors.accent}
          modifiers={[accessibilityHidden()]}
        />
        {words(text.destination, size, colors.text, 'bold')}
      </HStack>
    );
  }

  function departure(size: number) {
    if (isDue) return words(text.leaveNow, size, colors.text, 'bold');
    return (
      <HStack spacing={4} modifiers={[accessibilityElement('combine')]}>
        {words(text.leaveAt, size, colors.secondary, 'regular')}
        <HStack modifiers={[layoutPriority(1)]}>
          {words(text.departure, size, colors.accent, 'bold')}
        </HStack>
        {text.delay ? words(text.delay, size, colors.secondary, 'regular') : null}
      </HStack>
    );
  }

  const headline = (
    <HStack spacing={8}>
      <VStack alignment="leading" spacing={2}>
        {destination(17)}
        {departure(14)}
      </VStack>
      <Spacer minLength={0} />
      {isDue ? atZero(text.appName, 28) : timer(34, 'trailing')}
    </HStack>
  );

  const bar = (
    <HStack
      alignment="bottom"
      spacing={3}
      modifiers={[accessibilityElement('ignore'), accessibilityLabel(text.traffic)]}
    >
      {activity.bar.map((segment, index) => (
        <RoundedRectangle
          key={index}
          cornerRadius={3}
          modifiers={[foregroundStyle(segment.color), frame({ height: segment.height * 0.75 })]}
        />
      ))}
    </HStack>
  );

  const footer = (
    <HStack spacing={8}>
      {words(text.drive, 12, colors.secondary, 'regular')}
      <Spacer minLength={0} />
      {words(text.checked, 12, colors.secondary, 'regular')}
    </HStack>
  );

  // Padding goes on stacks, because expo-widgets applies a Text's modifiers twice.
  return {
    banner: (
      <VStack
        spacing={10}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.ground)]}
      >
        {headline}
        {bar}
        {footer}
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ all: 6 }), activityBackgroundTint(colors.ground)]}
      >
        {destination(14)}
        {isDue ? atZero(text.appName, 22) : timer(24, 'leading')}
        {departure(12)}
      </VStack>
    ),
    compactLeading: (
      <Image
        systemName="car.fill"
        size={15}
        color={colors.accent}
        modifiers={[accessibilityLabel(text.destination)]}
      />
    ),
    compactTrailing: isDue ? atZero(text.go, 15) : timer(14, 'trailing'),
    minimal: (
      <Image
        systemName={isDue ? 'car.fill' : 'timer'}
        size={16}
        color={colors.accent}
        modifiers={[
          accessibilityLabel(isDue ? text.leaveNow : `${text.leaveAt} ${text.departure}`),
        ]}
      />
    ),
    // The bottom region alone has the island's full width, clear of the camera.
    expandedBottom: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {headline}
        {bar}
        {footer}
      </VStack>
    ),
  };
}
