import { useState } from "react";

import type { LocationAccess } from "../../services/locationTypes";
import { useServices } from "../../store/ServicesContext";

export type LocationPrompt = {
  /** `whileInUse` and `always` precede a system prompt; `denied` and `disabled` need Settings. */
  kind: "whileInUse" | "always" | "denied" | "disabled";
  onAnswer(shouldContinue: boolean): void;
};

export function isLocationGranted({ permission }: LocationAccess): boolean {
  return permission === "whileInUse" || permission === "always";
}

/** The caller renders `prompt` in a LocationPromptSheet. */
export function useLocationPermission() {
  const { location, tracker } = useServices();
  const [prompt, setPrompt] = useState<LocationPrompt | null>(null);

  async function showPrompt(kind: LocationPrompt["kind"]): Promise<boolean> {
    const shouldContinue = await new Promise<boolean>((onAnswer) => setPrompt({ kind, onAnswer }));
    setPrompt(null);
    return shouldContinue;
  }

  /** Resolves to true once the app may read the position, and to false if the user gives up. */
  async function ensureLocationAccess(): Promise<boolean> {
    let access = await tracker.refreshLocationAccess();
    if (!access.isEnabled) return (await showPrompt("disabled")) && ensureLocationAccess();

    if (access.permission === "undetermined") {
      if (!(await showPrompt("whileInUse"))) return false;
      await location.requestWhileInUsePermission();
      access = await tracker.refreshLocationAccess();
    }
    if (isLocationGranted(access)) return true;
    return (await showPrompt("denied")) && ensureLocationAccess();
  }

  async function offerAlwaysPermission(): Promise<void> {
    const { permission } = await location.getAccess();
    if (permission !== "whileInUse" || !(await showPrompt("always"))) return;
    await location.requestAlwaysPermission();
    await tracker.refreshLocationAccess();
  }

  return { prompt, ensureLocationAccess, offerAlwaysPermission };
}
