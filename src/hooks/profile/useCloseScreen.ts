import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back once `shouldClose` is true. As an effect, it runs after a discard guard has lifted. */
export function useCloseScreen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigation.goBack();
    }, [navigation, shouldClose]),
  );
}
