import { View } from "react-native";

export default function SvgImage() {
  return <View />;
}
