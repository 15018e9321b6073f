import type { RoutePoint, SailPlan } from "../../domain/trip/sailPlan";

export type SeedTrip = {
  daysAgo: number;
  /** Local time, `HH:mm`. */
  startTime: string;
  from: RoutePoint;
  /** Each leg steers through its `[lat, lon]` marks from the end of the leg before. */
  legs: { speedKn: number; marks: [lat: number, lon: number][] }[];
  /** Absent for a track-only trip. */
  plan?: Pick<SailPlan, "activity" | "personsOnBoard" | "destination" | "speedKn"> &
    Partial<Pick<SailPlan, "waypoint" | "timeOnSiteMin" | "note">> & { vesselName: string };
  /** The destination that the skipper changed to halfway, with a later ETA. */
  divertedTo?: RoutePoint;
};

const PORTSMOUTH = { lat: 50.785, lon: -1.109, name: "Portsmouth" };
const COWES = { lat: 50.769, lon: -1.296, name: "Cowes" };
const YARMOUTH = { lat: 50.71, lon: -1.5, name: "Yarmouth" };
const NEWTOWN = { lat: 50.73, lon: -1.414, name: "Newtown Creek" };
const BEMBRIDGE = { lat: 50.7, lon: -1.09, name: "Bembridge" };
const EASTNEY = { lat: 50.8, lon: -1.032, name: "Eastney" };

// prettier-ignore
export const PAST_TRIPS: SeedTrip[] = [
  {
    daysAgo: 2, startTime: "10:40", from: PORTSMOUTH,
    legs: [{ speedKn: 5.8, marks: [[50.775, -1.108], [50.764, -1.13], [50.752, -1.175], [50.78, -1.21], [50.764, -1.24], [50.778, -1.275], [50.769, -1.296]] }],
    plan: { vesselName: "Tern", activity: "sailing", personsOnBoard: 2, speedKn: 4.5, waypoint: { lat: 50.755, lon: -1.15, name: null }, destination: COWES },
  },
  {
    daysAgo: 6, startTime: "07:15", from: PORTSMOUTH,
    legs: [
      { speedKn: 14, marks: [[50.768, -1.095], [50.735, -1.06], [50.7, -0.975], [50.668, -0.953]] },
      { speedKn: 0.7, marks: [[50.664, -0.99]] },
      { speedKn: 15, marks: [[50.7, -1.05], [50.745, -1.095], [50.785, -1.109]] },
    ],
    plan: { vesselName: "Sea Otter", activity: "fishing", personsOnBoard: 3, speedKn: 14, waypoint: { lat: 50.668, lon: -0.953, name: "Nab Tower" }, destination: PORTSMOUTH, timeOnSiteMin: 150, note: "Blue estate car and trailer at the Camber slipway." },
  },
  {
    daysAgo: 19, startTime: "09:05", from: EASTNEY,
    legs: [{ speedKn: 2.8, marks: [[50.818, -1.034], [50.824, -1.018], [50.834, -1.004], [50.822, -0.995], [50.804, -1.003], [50.8, -1.03]] }],
  },
  {
    daysAgo: 33, startTime: "11:20", from: YARMOUTH,
    legs: [{ speedKn: 6.4, marks: [[50.735, -1.44], [50.765, -1.36], [50.78, -1.3], [50.772, -1.2], [50.764, -1.135], [50.775, -1.11], [50.785, -1.109]] }],
    plan: { vesselName: "Tern", activity: "sailing", personsOnBoard: 3, speedKn: 5.5, waypoint: { lat: 50.78, lon: -1.31, name: null }, destination: PORTSMOUTH },
  },
  {
    daysAgo: 34, startTime: "12:30", from: COWES,
    legs: [{ speedKn: 5, marks: [[50.779, -1.33], [50.752, -1.36], [50.763, -1.4], [50.734, -1.42], [50.746, -1.47], [50.72, -1.478], [50.71, -1.5]] }],
    plan: { vesselName: "Tern", activity: "sailing", personsOnBoard: 3, speedKn: 4, waypoint: { lat: 50.772, lon: -1.33, name: null }, destination: NEWTOWN },
    divertedTo: YARMOUTH,
  },
  {
    daysAgo: 62, startTime: "08:50", from: PORTSMOUTH,
    legs: [
      { speedKn: 16, marks: [[50.768, -1.095], [50.738, -1.06], [50.74, -0.95], [50.758, -0.858]] },
      { speedKn: 0.3, marks: [[50.752, -0.864]] },
      { speedKn: 17, marks: [[50.722, -0.95], [50.728, -1.06], [50.76, -1.1], [50.785, -1.109]] },
    ],
    plan: { vesselName: "Sea Otter", activity: "diving", personsOnBoard: 4, speedKn: 15, waypoint: { lat: 50.758, lon: -0.858, name: "Bracklesham Bay" }, destination: PORTSMOUTH, timeOnSiteMin: 90, note: "Two pairs of divers. Oxygen on board." },
  },
  {
    daysAgo: 96, startTime: "13:10", from: PORTSMOUTH,
    legs: [{ speedKn: 5.2, marks: [[50.765, -1.11], [50.745, -1.08], [50.728, -1.098], [50.712, -1.07], [50.7, -1.09]] }],
    plan: { vesselName: "Tern", activity: "sailing", personsOnBoard: 2, speedKn: 4, destination: BEMBRIDGE },
  },
];
