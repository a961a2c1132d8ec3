import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../mobile/src/theme/ThemeContext.js';
import { MapScenery } from './MapScenery.js';
import { projectPoint, projectRadius, unprojectPoint } from './mercator.js';

const TAP_TOLERANCE_PIXELS = 5;
const convertToCamera = (area) => ({ ...projectPoint(area.center), radius: projectRadius(area) });

function BrowserMarker({ pixel, label, anchorY, zIndex, content, onPress }) {
  const transform = [{ translateX: '-50%' }, { translateY: `${-anchorY * 100}%` }];
  const style = [styles.marker, { left: pixel.x, top: pixel.y, zIndex, transform }];
  return onPress ? (
    <Pressable role="button" aria-label={label} onPress={onPress} style={style}>
      {content}
    </Pressable>
  ) : (
    <View role="img" aria-label={label} style={[style, styles.inert]}>
      {content}
    </View>
  );
}

/** Stands in for `GoogleMap`. The scenery is invented; markers, the circle and taps are at their true positions. */
export function BrowserMap({ ref, label, initialArea, circle, markers, onPress }) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(() => convertToCamera(initialArea));
  const dragRef = useRef(null);

  useImperativeHandle(ref, () => ({
    showArea: (area) => setCamera(convertToCamera(area)),
    zoomBy: (levelCount) => setCamera({ ...camera, radius: Math.min(0.5, camera.radius / 2 ** levelCount) }),
  }));

  // A screen lower in the stack is laid out with a size of zero.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);
  if (!size) return <View style={styles.map} onLayout={handleLayout} />;

  const worldSize = Math.min(size.width, size.height) / (2 * camera.radius);
  const origin = { x: size.width / 2 - camera.x * worldSize, y: size.height / 2 - camera.y * worldSize };

  function getPixel(point) {
    const { x, y } = projectPoint(point);
    return { x: origin.x + x * worldSize, y: origin.y + y * worldSize };
  }

  function startDrag(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { camera, startX: event.clientX, startY: event.clientY, hasMoved: false };
  }

  function continueDrag(event) {
    const drag = dragRef.current;
    if (!drag || event.buttons === 0) return;
    const deltaX = event.clientX - drag.startX;
    const deltaY = event.clientY - drag.startY;
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) > TAP_TOLERANCE_PIXELS;
    if (drag.hasMoved)
      setCamera({ ...camera, x: drag.camera.x - deltaX / worldSize, y: drag.camera.y - deltaY / worldSize });
  }

  function endDrag(event) {
    const isTap = dragRef.current?.hasMoved === false;
    dragRef.current = null;
    if (!isTap) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const x = (event.clientX - left - origin.x) / worldSize;
    const y = (event.clientY - top - origin.y) / worldSize;
    onPress?.(unprojectPoint({ x, y }));
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <svg
        role="img"
        aria-label={label}
        width={size.width}
        height={size.height}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
      >
        <MapScenery origin={origin} worldSize={worldSize} />
        {circle && (
          <circle
            cx={getPixel(circle.center).x}
            cy={getPixel(circle.center).y}
            r={projectRadius(circle) * worldSize}
            fill={colors.accentTint}
            stroke={colors.accentOutline}
            strokeWidth={1.5}
          />
        )}
      </svg>
      {markers.map(({ key, point, ...marker }) => (
        <BrowserMarker key={key} pixel={getPixel(point)} {...marker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    cursor: 'grab',
    touchAction: 'none',
    userSelect: 'none',
  },
  marker: { position: 'absolute', width: 'max-content' },
  inert: { pointerEvents: 'none' },
});
