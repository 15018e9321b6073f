import { findEmergencyNumber } from "../../../domain/emergency/emergencyNumber";
import type { LatLng } from "../../../domain/geo/latLng";
import { useDialler } from "../../hooks/emergency/useDialler";
import { Button } from "../common/Button";

type Props = { position: LatLng | null; mobile: string | null };

export function EmergencyCallButton({ position, mobile }: Props) {
  const dialNumber = useDialler();
  const emergencyNumber = findEmergencyNumber(position, mobile);

  return (
    <Button
      variant="emergency"
      icon="call"
      label={`Call ${emergencyNumber} for the Coastguard`}
      onPress={() => dialNumber(emergencyNumber)}
    />
  );
}
