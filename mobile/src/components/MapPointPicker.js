import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../adapters/AdaptersContext.js';
import { locateDevice } from '../adapters/locateDevice.js';
import { logError } from '../adapters/logError.js';
import { useStyles } from '../theme/ThemeContext.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { MapPin } from './map/MapPin.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

const WORLD_AREA = { center: { lat: 30, lng: 0 }, radiusMeters: 5_000_000 };
const getTownArea = (center) => ({ center, radiusMeters: 3000 });

/** A tap on the map, or "Use my location", calls `onChange({ lat, lng })`. `point` is `null` until one is chosen. */
export function MapPointPicker({ point, onChange, height = 260 }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { location, MapView } = useAdapters();
  const mapRef = useRef(null);
  const [initialPoint] = useState(point);
  const [locationStatus, setLocationStatus] = useState(null);
  const hasPoint = Boolean(point);
  const hasFailed = ['denied', 'off', 'unavailable'].includes(locationStatus);

  // An existing permission only moves the camera: the point is public, so the user chooses it.
  useEffect(() => {
    if (hasPoint) return undefined;
    let isCancelled = false;
    locateDevice(location, { canPrompt: false })
      .then(({ position }) => position && !isCancelled && mapRef.current.showArea(getTownArea(position)))
      .catch(logError);
    return () => {
      isCancelled = true;
    };
  }, [location, hasPoint]);

  async function selectDevicePosition() {
    setLocationStatus('locating');
    const { status, position } = await locateDevice(location, { canPrompt: true });
    setLocationStatus(status);
    if (!position || !mapRef.current) return;
    mapRef.current.showArea(getTownArea(position));
    onChange(position);
  }

  function selectPoint(nextPoint) {
    setLocationStatus(null);
    onChange(nextPoint);
  }

  const pin = <MapPin icon="soccer" isHighlighted isLarge />;
  return (
    <Column gap="sm">
      <View style={[styles.frame, { height }]}>
        <MapView
          ref={mapRef}
          label={t('map.pickerLabel')}
          initialArea={initialPoint ? getTownArea(initialPoint) : WORLD_AREA}
          markers={point ? [{ key: 'point', point, label: t('map.chosenPoint'), anchorY: 1, content: pin }] : []}
          onPress={selectPoint}
        />
        <View style={styles.hint}>
          <Text variant="captionStrong" color="white" maxFontSizeMultiplier={1.4}>
            {t(point ? 'map.moveHint' : 'map.placeHint')}
          </Text>
        </View>
        <View style={styles.zoomButtons}>
          <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => mapRef.current.zoomBy(1)} />
          <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => mapRef.current.zoomBy(-1)} />
        </View>
      </View>
      {hasFailed && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`map.locationFailure.${locationStatus}`)}
          message={t('map.locationFallback')}
          action={locationStatus === 'denied' && { label: t('map.settings'), onPress: () => location.openSettings() }}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        icon="crosshairs-gps"
        label={t('map.useMyLocation')}
        isLoading={locationStatus === 'locating'}
        onPress={selectDevicePosition}
      />
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: radii.md, borderWidth: 1, borderColor: colors.outline },
    hint: {
      position: 'absolute',
      top: spacing.md,
      alignSelf: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.panel,
      pointerEvents: 'none',
    },
    zoomButtons: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  });
