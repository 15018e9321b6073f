import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import { MINUTE_MS } from "../../../domain/units";
import { DateTimeField } from "../common/DateTimeField";
import { SegmentedControl } from "../common/SegmentedControl";

type Props = {
  /** Null is the moment of Start. */
  departureAt: number | null;
  now: number;
  onChange(departureAt: number | null): void;
};

const OPTIONS = [
  { value: false, label: "Leaving now" },
  { value: true, label: "Leaving later" },
];

function suggestLaterDeparture(now: number): number {
  return roundToNearestMinutes(now + 30 * MINUTE_MS, { nearestTo: 15 }).getTime();
}

export function DepartureField({ departureAt, now, onChange }: Props) {
  function handleOptionChange(isLater: boolean) {
    onChange(isLater ? (departureAt ?? suggestLaterDeparture(now)) : null);
  }

  return (
    <>
      <SegmentedControl
        label="Departure"
        options={OPTIONS}
        value={departureAt !== null}
        onChange={handleOptionChange}
      />
      {departureAt !== null && (
        <DateTimeField
          label="Departure"
          value={departureAt}
          hint={
            departureAt < now ? "That time has passed, so your ETA counts from now." : undefined
          }
          onChange={onChange}
        />
      )}
    </>
  );
}
