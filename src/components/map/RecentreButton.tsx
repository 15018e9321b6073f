import { IconButton } from "../common/IconButton";

type Props = { onPress(): void };

export function RecentreButton({ onPress }: Props) {
  return <IconButton icon="locate" color="primary" label="Recentre map" onPress={onPress} />;
}
