import { CallLink } from "./CallLink";
import { LiveText } from "./LiveText";
import { formatPhoneNumber } from "../../../../domain/input/formatPhoneNumber";
import type { ContactDetails, FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip; details: ContactDetails };

const countryNames = new Intl.DisplayNames("en-GB", { type: "region", style: "short" });

function formatCountries(countries: string[]): string {
  return countries.map((country) => countryNames.of(country)).join(", ") || "elsewhere";
}

export function CallSteps({ trip, details: { skipper, emergencyCalls } }: Props) {
  return (
    <section className="stack" aria-label="What to do">
      {trip.latestFix && (
        <p className="position-summary muted centred">
          Last position <LiveText name="positionTime" />,{" "}
          <strong className={trip.isStale ? "danger-text" : undefined}>
            <LiveText name="positionAge" />
          </strong>{" "}
          <span className="no-wrap">
            · battery <LiveText name="battery" />
          </span>
        </p>
      )}
      <CallLink
        variant="primary"
        phoneNumber={skipper.mobile}
        label={`1. Ring ${trip.firstName}`}
      />
      {emergencyCalls.map(({ emergencyNumber, countries }) => {
        const qualifier = emergencyCalls.length > 1 ? ` (${formatCountries(countries)})` : "";
        return (
          <CallLink
            key={emergencyNumber}
            variant="emergency"
            phoneNumber={emergencyNumber}
            label={`2. No answer? Call ${emergencyNumber}${qualifier}`}
          />
        );
      })}
      <p className="secondary muted centred">
        Ask for the Coastguard. They have not been told.
        <br />
        {trip.firstName}’s number is{" "}
        <span className="no-wrap">{formatPhoneNumber(skipper.mobile)}</span>.
      </p>
    </section>
  );
}
