import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';

import type { Point } from '@/core/geo';
import type { MapProps } from '@/core/services/views';
import { brand, corner, stylesHook, usePalette } from '@/core/theme';

// Lifts Apple's Legal link clear of the sheet. UIKit adds the status bar by itself.
const PADDING = { top: 0, bottom: corner.sheet, left: 0, right: 0 };

// The sides leave room for a floating button.
const FIT_MARGIN = { top: 12, bottom: 12, left: 76, right: 76 };

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });
const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

// The map redraws at each of a bar's 40 answers, and a long route has thousands of points.
const Line = memo(function Line({ points, color }: { points: Point[]; color: string }) {
  return <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={5} />;
});

export function AppleMap({
  frame,
  start,
  destination,
  lines,
  onLongPress,
  onCentreChange,
}: MapProps) {
  const styles = useStyles();
  const colors = usePalette();
  const map = useRef<MapView>(null);
  const wasTouched = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isReady || height === 0 || wasTouched.current) return;
    map.current?.fitToCoordinates(frame.map(toLatLng), {
      edgePadding: FIT_MARGIN,
      animated: false,
    });
  }, [frame, height, isReady]);

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={() => {
        wasTouched.current = true;
      }}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        mapPadding={PADDING}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
        onRegionChangeComplete={(region) => onCentreChange?.(fromLatLng(region))}
      >
        {lines?.map((line, index) => (
          <Line key={index} {...line} />
        ))}
        {start && (
          <Marker coordinate={toLatLng(start)}>
            <View style={styles.start} />
          </Marker>
        )}
        {destination && <Marker coordinate={toLatLng(destination)} pinColor={colors.traffic.red} />}
      </MapView>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  map: { flex: 1 },
  start: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: brand.text,
    borderRadius: corner.round,
    backgroundColor: colors.action,
  },
}));
