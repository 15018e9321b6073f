import type { MouseEvent } from "react";

import { Icon } from "./Icon";

export type ButtonProps = {
  label: string;
  /** Without it, the button submits its form. */
  onClick?(): void;
  variant?: "primary" | "tinted" | "neutral" | "destructive" | "plain" | "compact";
  icon?: string;
  isLabelHidden?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onClick,
  variant = "primary",
  icon,
  isLabelHidden,
  isLoading,
  isDisabled = isLoading,
}: ButtonProps) {
  function handleClick(event: MouseEvent) {
    if (isDisabled) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      type={onClick ? "button" : "submit"}
      className={`button ${variant}`}
      title={isLabelHidden ? label : undefined}
      aria-busy={isLoading}
      // The `disabled` attribute would drop the keyboard focus.
      aria-disabled={isDisabled}
      onClick={handleClick}
    >
      {isLoading ? <span className="spinner" /> : icon && <Icon source={icon} />}
      <span className={isLabelHidden ? "visually-hidden" : undefined}>{label}</span>
    </button>
  );
}
