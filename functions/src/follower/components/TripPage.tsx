import { LiveTextsContext } from "./LiveText";
import { MapPanel, type MapSettings } from "./MapPanel";
import { TripContent } from "./TripContent";
import type { TripSnapshot } from "../../../../domain/follower/followerUpdate";
import { formatLiveTexts } from "../../../../domain/follower/liveTexts";
import type { FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip; snapshot: TripSnapshot; mapSettings: MapSettings };

/** The script in `website/follower` finds these elements by id. */
export function TripPage({ trip, snapshot, mapSettings }: Props) {
  return (
    <main id="trip" data-snapshot={JSON.stringify(snapshot)}>
      <p id="connection" role="status" />
      <p id="announcement" role="status" className="visually-hidden" />
      <div id="content">
        <LiveTextsContext value={formatLiveTexts(snapshot, snapshot.view, snapshot.serverTime)}>
          <TripContent trip={trip} />
        </LiveTextsContext>
      </div>
      <MapPanel settings={mapSettings} />
    </main>
  );
}
