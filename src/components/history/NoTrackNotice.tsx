import { Notice } from "../common/Notice";

type Props = { fixCount: number };

export function NoTrackNotice({ fixCount }: Props) {
  return (
    <Notice
      tone="primary"
      title="No track to replay"
      message={`${fixCount === 0 ? "No" : "Only one"} position was recorded on this trip.`}
    />
  );
}
