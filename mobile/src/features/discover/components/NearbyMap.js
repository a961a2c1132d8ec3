import { NEARBY_RADIUS_METERS, roundPosition } from '@cupside/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { IconButton } from '../../../components/IconButton.js';
import { MapPin } from '../../../components/map/MapPin.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles } from '../../../theme/ThemeContext.js';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const MAP_HEIGHT_RATIO = 0.34;
const getVisibleArea = (center) => ({ center, radiusMeters: NEARBY_RADIUS_METERS * 1.16 });

export function useMapHeight() {
  return Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
}

function MapLabel({ text }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.label}>
      <Text variant="captionStrong" color="page" numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** The search radius around `position`, with a pin per tournament. Moving the map never searches. */
export function NearbyMap({ position, tournaments, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useAdapters();
  const mapRef = useRef(null);
  const height = useMapHeight();

  // The camera follows the rounded position, so that GPS drift does not undo the user's panning.
  const { lat, lng } = roundPosition(position);
  useEffect(() => {
    mapRef.current.showArea(getVisibleArea({ lat, lng }));
  }, [lat, lng]);

  function buildPin(tournament) {
    const isSelected = tournament.id === selectedId;
    const isHighlighted = isSelected || ['approved', 'organizer'].includes(tournament.accessState);
    return {
      key: `${tournament.id}-${isSelected}-${isHighlighted}`,
      point: tournament,
      label: t('discover.nearby.pinLabel', { name: tournament.name }),
      anchorY: 1,
      zIndex: isSelected ? 3 : 2,
      content: (
        <Column align="center">
          {isSelected && <MapLabel text={tournament.town} />}
          <MapPin icon="trophy" isHighlighted={isHighlighted} isLarge={isSelected} />
        </Column>
      ),
      onPress: () => onSelect(tournament.id),
    };
  }

  const radiusText = t('discover.nearby.radius', { distance: NEARBY_RADIUS_METERS / 1000 });
  const radiusMarker = {
    key: 'radius',
    point: { lat: position.lat + NEARBY_RADIUS_METERS / METERS_PER_LATITUDE_DEGREE, lng: position.lng },
    label: radiusText,
    anchorY: 0.5,
    zIndex: 0,
    content: <MapLabel text={radiusText} />,
  };
  const positionMarker = {
    key: 'position',
    point: position,
    label: t('discover.nearby.you'),
    anchorY: 0.5,
    zIndex: 1,
    content: (
      <View style={styles.position}>
        <View style={styles.positionHalo} />
        <View style={styles.positionDot} />
      </View>
    ),
  };

  return (
    <View style={{ height }}>
      <MapView
        ref={mapRef}
        label={t('discover.nearby.mapLabel')}
        initialArea={getVisibleArea(position)}
        circle={{ center: position, radiusMeters: NEARBY_RADIUS_METERS }}
        markers={[radiusMarker, positionMarker, ...tournaments.map(buildPin)]}
        onPress={() => onSelect(null)}
      />
      <IconButton
        icon="crosshairs-gps"
        label={t('discover.nearby.recenter')}
        onPress={() => mapRef.current.showArea(getVisibleArea(position))}
        style={styles.recenterButton}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    label: {
      maxWidth: 160,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radii.xs,
      backgroundColor: colors.text,
    },
    position: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center' },
    positionHalo: { ...StyleSheet.absoluteFill, borderRadius: 17, backgroundColor: colors.info, opacity: 0.2 },
    positionDot: {
      width: 18,
      height: 18,
      borderRadius: 9,
      borderWidth: 3,
      borderColor: colors.white,
      backgroundColor: colors.info,
    },
    recenterButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
  });
