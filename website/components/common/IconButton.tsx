import { Button, type ButtonProps } from "./Button";

type Props = Pick<ButtonProps, "label" | "isDisabled"> & { icon: string; onClick(): void };

export function IconButton(props: Props) {
  return <Button {...props} variant="compact" isLabelHidden />;
}
