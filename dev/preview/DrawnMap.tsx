import { useEffect, useState } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Point } from '@/core/geo';
import type { MapProps } from '@/core/services/views';
import { corner, usePalette } from '@/core/theme';

const MARGIN = { x: 152, y: 24 };

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: high - low };
}

/** A made-up street grid with the app's points and lines on it. It cannot be dragged. */
export function DrawnMap({
  frame,
  start,
  destination,
  lines,
  onLongPress,
  onCentreChange,
}: MapProps) {
  const colors = usePalette();
  const covered = { top: useSafeAreaInsets().top, bottom: corner.sheet };
  const [{ width, height }, setSize] = useState({ width: 390, height: 400 });
  const [pressed, setPressed] = useState<Point | null>(null);

  const lat = extent(frame.map((point) => point.lat));
  const lon = extent(frame.map((point) => point.lon));
  const clearHeight = Math.max(1, height - covered.top - covered.bottom - MARGIN.y);
  const scale = Math.min(Math.max(1, width - MARGIN.x) / lon.span, clearHeight / lat.span);
  const centreY = (height + covered.top - covered.bottom) / 2;
  const x = (point: Point) => width / 2 + (point.lon - lon.middle) * scale;
  const y = (point: Point) => centreY - (point.lat - lat.middle) * scale;

  function notePress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    setPressed({
      lat: lat.middle - (locationY - centreY) / scale,
      lon: lon.middle + (locationX - width / 2) / scale,
    });
  }

  useEffect(
    () => onCentreChange?.({ lat: lat.middle, lon: lon.middle }),
    [lat.middle, lon.middle, onCentreChange],
  );

  const dot = (point: Point, color: string) => (
    <circle cx={x(point)} cy={y(point)} r={8} fill={color} stroke="white" strokeWidth={3} />
  );

  return (
    <Pressable
      testID="map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPressIn={notePress}
      onLongPress={() => pressed && onLongPress?.(pressed)}
      style={{ flex: 1 }}
    >
      <svg className="map">
        {lines?.map(({ points, color }, index) => (
          <polyline
            key={index}
            points={points.map((point) => `${x(point)},${y(point)}`).join(' ')}
            stroke={color}
          />
        ))}
        {start && dot(start, colors.action)}
        {destination && dot(destination, colors.traffic.red)}
      </svg>
    </Pressable>
  );
}
