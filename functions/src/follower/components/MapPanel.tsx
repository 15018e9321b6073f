import { boat, flag } from "ionicons/icons";

import { Icon } from "./Icon";

export type MapSettings = { browserKey: string; mapId: string };

type Props = { settings: MapSettings };

export function MapPanel({ settings }: Props) {
  return (
    <section id="map-panel" aria-label="Map">
      <div id="map" data-browser-key={settings.browserKey} data-map-id={settings.mapId} />
      <p id="map-message" className="map-message" hidden />
      <noscript>
        <p className="map-message">
          The map and live updates need JavaScript. Reload this page for the latest position.
        </p>
      </noscript>
      <button id="recentre" type="button" className="button compact" hidden>
        Show whole trip
      </button>
      <div hidden>
        <div id="marker-start" className="route-marker">
          <Icon source={boat} />
        </div>
        <div id="marker-waypoint" className="route-marker" />
        <div id="marker-destination" className="route-marker">
          <Icon source={flag} />
        </div>
        <div id="marker-boat" className="boat-marker" />
      </div>
    </section>
  );
}
