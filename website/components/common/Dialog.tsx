import { close } from "ionicons/icons";
import { type ReactNode, type SyntheticEvent, useLayoutEffect, useRef } from "react";

import { IconButton } from "./IconButton";

type Props = {
  title: string;
  /** Asked before the user's own close takes effect. */
  closeConfirmation?: string;
  onClose(): void;
  children: ReactNode;
};

/** A modal that is open while mounted: a bottom sheet on a phone, and centred on a wide screen. */
export function Dialog({ title, closeConfirmation, onClose, children }: Props) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  function handleCloseRequest(event?: SyntheticEvent) {
    event?.preventDefault();
    if (!closeConfirmation || confirm(closeConfirmation)) onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      onCancel={handleCloseRequest}
      // A browser closes the dialog on a repeated Escape even if `cancel` was prevented.
      onClose={() => dialogRef.current?.showModal()}
    >
      <div className="title-bar">
        <h2>{title}</h2>
        <IconButton icon={close} label="Close" onClick={handleCloseRequest} />
      </div>
      {children}
    </dialog>
  );
}
