import { Button } from "./Button";
import { Notice } from "./Notice";
import { describeError } from "../../../api/describeError";

type Props = { title: string; error: Error | null; onRetry?(): void };

export function ErrorNotice({ title, error, onRetry }: Props) {
  if (!error) return null;
  return (
    <Notice tone="warning" title={title}>
      <p>{describeError(error)}</p>
      {onRetry && <Button variant="compact" label="Try again" onClick={onRetry} />}
    </Notice>
  );
}
