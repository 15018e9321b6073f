import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { LocationPromptSheet } from "./LocationPromptSheet";
import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import { parseCoordinates } from "../../../domain/geo/parseCoordinates";
import { LIMITS } from "../../../domain/limits";
import {
  COORDINATES_EXAMPLE,
  routePointFormSchema,
  toRoutePointFormValues,
} from "../../../domain/plan/routePointForm";
import type { RoutePoint } from "../../../domain/trip/sailPlan";
import { useCurrentPosition } from "../../hooks/plan/useCurrentPosition";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { getDoneKeyProps, getNextKeyProps, NAME_INPUT_PROPS } from "../common/inputProps";
import { ModalSheet } from "../common/ModalSheet";

type Props = {
  title: string;
  point: RoutePoint | null;
  /** Keeps `point.name` when the position changes. By default the old position's name is cleared. */
  isNameTyped?: boolean;
  /** The caller closes the sheet. */
  onSave(point: RoutePoint): void;
  onClose(): void;
};

export function RoutePointSheet({ title, point, isNameTyped, onSave, onClose }: Props) {
  const defaultValues = toRoutePointFormValues(point);
  const { control, getValues, handleSubmit, setFocus, setValue, clearErrors } = useForm({
    resolver: zodResolver(routePointFormSchema),
    defaultValues,
  });
  const { prompt, isLocating, requestPosition } = useCurrentPosition();
  const positionText = useWatch({ control, name: "position" });
  const isMoved = positionText !== defaultValues.position;
  const newPosition = isMoved ? parseCoordinates(positionText) : null;

  function handlePositionChange(text: string) {
    setValue("position", text);
    clearErrors("position");
    if (!isNameTyped && getValues("name") === defaultValues.name) setValue("name", "");
  }

  const handleSave = handleSubmit(({ position, name }) => {
    // The text is rounded, so an unchanged position keeps its original value.
    const { lat, lon } = point && !isMoved ? point : position;
    onSave({ lat, lon, name });
  });

  return (
    <ModalSheet title={title} onClose={onClose}>
      <Button
        variant="secondary"
        icon="locate"
        label="Use my position"
        isLoading={isLocating}
        onPress={() =>
          requestPosition((position) => handlePositionChange(formatDegreesMinutes(position)))
        }
      />
      <FormTextField
        control={control}
        name="position"
        label="Position"
        onChangeText={handlePositionChange}
        placeholder={`e.g. ${COORDINATES_EXAMPLE}`}
        hint={
          newPosition
            ? `Reads as ${formatDegreesMinutes(newPosition)}`
            : "Type or paste coordinates, or a map link."
        }
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        {...getNextKeyProps(() => setFocus("name"))}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="A name your contacts know"
        maxLength={LIMITS.nameLength}
        {...NAME_INPUT_PROPS}
        {...getDoneKeyProps(handleSave)}
      />
      <Button label="Save" onPress={handleSave} />
      {prompt && <LocationPromptSheet prompt={prompt} />}
    </ModalSheet>
  );
}
