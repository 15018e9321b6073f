import type { TripSnapshot, TripUpdate } from "../../domain/follower/followerUpdate";
import { mergeTrack, type TrackPoint } from "../../domain/follower/trackCodec";

export type TripState = TripSnapshot & { cursor: number; track: TrackPoint[] };

export function applyUpdate(state: TripState, update: TripUpdate): TripState {
  const { replacement, track, ...latestValues } = update;
  return {
    ...latestValues,
    view: replacement?.view ?? state.view,
    track: mergeTrack(state.track, track),
  };
}
