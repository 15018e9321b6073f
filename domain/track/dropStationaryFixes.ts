import { type Fix, sumAccuraciesM } from "./fix";
import { calculateDistanceNm } from "../geo/geodesy";
import { METRES_PER_NM, MINUTE_MS } from "../units";

/** Exceeds the width of a swinging circle. At 0.5 kn, a boat covers it in under 8 minutes. */
const STOP_RADIUS_M = 120;
const MIN_STOP_DURATION_MS = 10 * MINUTE_MS;
const MAX_STOP_SPEED_KN = 1;

type Cluster = [Fix, ...Fix[]];

function isWithinStopRadius(centre: Fix, fix: Fix): boolean {
  const distanceM = calculateDistanceNm(centre, fix) * METRES_PER_NM;
  return distanceM <= STOP_RADIUS_M + sumAccuraciesM(centre, fix);
}

/** Splits `fixes` into runs that stay near their first fix. */
function listClusters(fixes: readonly Fix[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const fix of fixes) {
    const cluster = clusters.at(-1);
    if (cluster && isWithinStopRadius(cluster[0], fix)) cluster.push(fix);
    else clusters.push([fix]);
  }
  return clusters;
}

/** The reported speed distinguishes a stop from laps of a small course. */
function isStop(cluster: Cluster): boolean {
  const durationMs = (cluster.at(-1) ?? cluster[0]).recordedAt - cluster[0].recordedAt;
  const totalSpeedKn = cluster.reduce((total, { speedKn }) => total + (speedKn ?? 0), 0);
  return durationMs >= MIN_STOP_DURATION_MS && totalSpeedKn / cluster.length < MAX_STOP_SPEED_KN;
}

/** Reduces each stop, at anchor or on a berth, to its first fix. `fixes` must be in time order. */
export function dropStationaryFixes(fixes: readonly Fix[]): Fix[] {
  const stops = listClusters(fixes).filter(isStop);
  const stationaryFixes = new Set(stops.flatMap((stop) => stop.slice(1)));
  return fixes.filter((fix) => !stationaryFixes.has(fix));
}
