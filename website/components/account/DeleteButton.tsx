import { type AccountEndpoint, useAccountMutation } from "../../hooks/useAccount";
import { Button } from "../common/Button";
import { ErrorNotice } from "../common/ErrorNotice";

export type Deletion = {
  label: string;
  record: { id: string; name: string };
  endpoint: AccountEndpoint<string>;
};

type Props = Deletion & { onDeleted(): void };

export function DeleteButton({ label, record, endpoint, onDeleted }: Props) {
  const deletion = useAccountMutation(endpoint);

  function handleClick() {
    if (confirm(`Delete ${record.name}?`)) deletion.mutate(record.id, { onSuccess: onDeleted });
  }

  return (
    <>
      <ErrorNotice title="Couldn’t delete" error={deletion.error} />
      <Button
        variant="destructive"
        label={label}
        isLoading={deletion.isPending}
        onClick={handleClick}
      />
    </>
  );
}
