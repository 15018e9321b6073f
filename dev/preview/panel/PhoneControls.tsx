import { useStore } from "zustand";

import type { LocationAccess } from "../../../src/services/locationTypes";
import type { PhoneState, PhoneStore } from "../../standIns/phoneState";

type Props = { store: PhoneStore };

const PERMISSIONS = ["always", "whileInUse", "denied", "undetermined"] as const;

export function PhoneControls({ store }: Props) {
  const { os, isConnected, batteryPercent, locationAccess, hasNotificationPermission } =
    useStore(store);

  /** A user leaves the app to change a system setting, and then returns. */
  function changeSetting(state: Partial<PhoneState>) {
    store.setState({ ...state, isInForeground: false });
    store.setState({ isInForeground: true });
  }

  const changeAccess = (access: Partial<LocationAccess>) =>
    changeSetting({ locationAccess: { ...locationAccess, ...access } });

  const toggles: [label: string, isOn: boolean, onChange: (isOn: boolean) => void][] = [
    ["Airplane mode", !isConnected, (isOn) => store.setState({ isConnected: !isOn })],
    ["Location on", locationAccess.isEnabled, (isEnabled) => changeAccess({ isEnabled })],
    ["Precise location", locationAccess.isPrecise, (isPrecise) => changeAccess({ isPrecise })],
    [
      "Notifications",
      hasNotificationPermission,
      (isOn) => changeSetting({ hasNotificationPermission: isOn }),
    ],
  ];

  return (
    <section>
      <h2>Phone</h2>
      <select
        aria-label="Platform"
        value={os}
        onChange={({ target }) => location.assign(`/?os=${target.value}`)}
      >
        <option value="ios">iPhone</option>
        <option value="android">Android</option>
      </select>
      <label>
        Location permission{" "}
        <select
          value={locationAccess.permission}
          onChange={({ target }) => changeAccess({ permission: PERMISSIONS[target.selectedIndex] })}
        >
          {PERMISSIONS.map((permission) => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      {toggles.map(([label, isOn, onChange]) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={isOn}
            onChange={({ target }) => onChange(target.checked)}
          />{" "}
          {label}
        </label>
      ))}
      <label>
        Battery{" "}
        <input
          type="range"
          value={batteryPercent}
          onChange={({ target }) => changeSetting({ batteryPercent: target.valueAsNumber })}
        />{" "}
        {batteryPercent}%
      </label>
    </section>
  );
}
