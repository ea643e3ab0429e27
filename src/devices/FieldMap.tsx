import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';

/** About a kilometre, which shows a quarter section and its roads. */
const SPAN = {latitudeDelta: 0.01, longitudeDelta: 0.01};

/** A picture of where the pin is. It takes no touches, so the page scrolls over it. */
const FieldMap = ({lat, lon}: {lat: number; lon: number}): ReactElement => {
  const pin = {latitude: lat, longitude: lon};
  return (
    <View
      style={styles.frame}
      pointerEvents="none"
      accessible
      accessibilityRole="image"
      accessibilityLabel="Map of the field's pin">
      <MapView
        style={StyleSheet.absoluteFill}
        mapType="hybrid"
        region={{...pin, ...SPAN}}
        toolbarEnabled={false}>
        <Marker coordinate={pin} />
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    height: 180,
    alignSelf: 'stretch',
    borderRadius: 10,
    overflow: 'hidden',
  },
});

export default FieldMap;
