import type { Coordinates } from '@raseef/shared';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

interface MapMarker {
  id: string;
  position: Coordinates;
  title: string;
  colour: string;
}

export interface ProviderMapProps {
  rider: Omit<MapMarker, 'id'>;
  stations: MapMarker[];
  colourScheme: 'light' | 'dark';
  /** The heights that the header and the sheet cover. */
  insets: { top: number; bottom: number };
  onStationPress: (stationId: string) => void;
}

const INITIAL_SPAN = { latitudeDelta: 0.03, longitudeDelta: 0.03 };
/** A command sent in the same frame as `mapPadding` runs before the padding applies. */
const FIT_DELAY_MS = 100;
const EDGE_PADDING = { top: 56, right: 48, bottom: 32, left: 48 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function ProviderMap({
  rider,
  stations,
  colourScheme,
  insets,
  onStationPress,
}: ProviderMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const positions = [rider.position, ...stations.map((station) => station.position)];
    const timer = setTimeout(
      () =>
        mapRef.current?.fitToCoordinates(positions.map(toLatLng), {
          edgePadding: EDGE_PADDING,
          animated: false,
        }),
      FIT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [insets.bottom, isReady, rider.position, stations]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...toLatLng(rider.position), ...INITIAL_SPAN }}
      // Android throws when the padding is set before the map is ready.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={colourScheme}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      <Marker
        coordinate={toLatLng(rider.position)}
        title={rider.title}
        pinColor={rider.colour}
        zIndex={1}
      />
      {stations.map((station) => (
        <Marker
          key={station.id}
          coordinate={toLatLng(station.position)}
          title={station.title}
          pinColor={station.colour}
          onCalloutPress={() => onStationPress(station.id)}
        />
      ))}
    </MapView>
  );
}
