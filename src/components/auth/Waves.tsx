import { StyleSheet, View } from "react-native";

import { Wave } from "./Wave";

const HEIGHT = 124;

export function Waves() {
  return (
    <View aria-hidden style={styles.waves}>
      <Wave color="waveBack" height={HEIGHT} phase={0} periodMs={17_000} />
      <Wave color="waveMiddle" height={96} phase={0.45} periodMs={12_000} />
      <Wave color="brand" height={62} phase={0.95} periodMs={8000} />
    </View>
  );
}

const styles = StyleSheet.create({ waves: { height: HEIGHT, overflow: "hidden" } });
