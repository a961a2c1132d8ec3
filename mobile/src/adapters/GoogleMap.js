import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { darkMapColors, lightMapColors } from '../theme/mapColors.js';
import { useTheme } from '../theme/ThemeContext.js';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const CAMERA_ANIMATION_MS = 300;
const MARKER_TRACKING_MS = 1000;

function buildMapStyle({ land, town, park, water, road, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: town }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'poi.sports_complex', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

const LIGHT_MAP_STYLE = buildMapStyle(lightMapColors);
const DARK_MAP_STYLE = buildMapStyle(darkMapColors);

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const convertToPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function convertToRegion({ center, radiusMeters }) {
  const latitudeDelta = (2 * radiusMeters) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = Math.min(360, latitudeDelta / Math.cos((center.lat * Math.PI) / 180));
  return { ...convertToCoordinate(center), latitudeDelta, longitudeDelta };
}

/** Google draws a marker from a snapshot of its view, and takes one every frame while it tracks changes. */
function MapMarker({ point, label, anchorY, zIndex, content, onPress }) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={{ x: 0.5, y: anchorY }}
      accessibilityLabel={label}
      tracksViewChanges={isTracking}
      stopPropagation
      {...{ zIndex, onPress }}
    >
      {content}
    </Marker>
  );
}

/**
 * Fills its parent. `initialArea` and `circle` are `{ center, radiusMeters }`, and points are `{ lat, lng }`.
 * `markers` is `[{ key, point, label, anchorY, zIndex, content, onPress }]`; `key` must change when `content` does.
 * `ref` offers `showArea(area)` and `zoomBy(levelCount)`.
 */
export function GoogleMap({ ref, label, initialArea, circle, markers, onPress }) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);

  useImperativeHandle(ref, () => ({
    showArea: (area) => mapRef.current.animateToRegion(convertToRegion(area), CAMERA_ANIMATION_MS),
    async zoomBy(levelCount) {
      const { zoom } = await mapRef.current.getCamera();
      mapRef.current?.animateCamera({ zoom: zoom + levelCount }, { duration: CAMERA_ANIMATION_MS });
    },
  }));

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      initialRegion={convertToRegion(initialArea)}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={convertToCoordinate(circle.center)}
          radius={circle.radiusMeters}
          strokeColor={colors.accentOutline}
          strokeWidth={1.5}
          fillColor={colors.accentTint}
        />
      )}
      {markers.map(({ key, ...marker }) => (
        <MapMarker key={`${key}-${isDark}`} {...marker} />
      ))}
    </MapView>
  );
}
