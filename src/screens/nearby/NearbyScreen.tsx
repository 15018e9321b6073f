import { useState } from "react";

import type { Category } from "../../../domain/nearby/poi";
import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { CategoryFilter } from "../../components/nearby/CategoryFilter";
import { DistressChannelCard } from "../../components/nearby/DistressChannelCard";
import { NearbyMap } from "../../components/nearby/NearbyMap";
import { UnknownPositionState } from "../../components/nearby/UnknownPositionState";
import { useNearbyPosition } from "../../hooks/nearby/useNearbyPosition";

export function NearbyScreen() {
  const [category, setCategory] = useState<Category>("ports");
  const { position, resetPosition } = useNearbyPosition();

  if (position.status === "known") {
    return <NearbyMap category={category} position={position} onCategoryChange={setCategory} />;
  }

  return (
    <Screen>
      <ScreenTitle title="Nearby" />
      <CategoryFilter category={category} onCategoryChange={setCategory} />
      {category === "vhf" && <DistressChannelCard />}
      <UnknownPositionState status={position.status} onRetry={resetPosition} />
    </Screen>
  );
}
