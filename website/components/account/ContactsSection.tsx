import { add, arrowUp, createOutline, person } from "ionicons/icons";

import type { EditorTarget } from "./AccountEditor";
import { reorderContacts } from "../../../api/contacts/reorderContacts";
import { describeErrorCode } from "../../../api/describeError";
import type { Contact } from "../../../domain/account/account";
import { moveItem } from "../../../domain/account/moveItem";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { LIMITS } from "../../../domain/limits";
import { useAccountMutation } from "../../hooks/useAccount";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ErrorNotice } from "../common/ErrorNotice";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";

type Props = { contacts: Contact[]; onEdit(target: EditorTarget): void };

export function ContactsSection({ contacts, onEdit }: Props) {
  const reorder = useAccountMutation(reorderContacts);
  const contactIds = contacts.map(({ id }) => id);

  return (
    <Section title="Emergency contacts">
      {contacts.length === 0 && (
        <EmptyState illustration="message">
          <p className="secondary muted">Choose someone ashore who gets a text if you’re late.</p>
        </EmptyState>
      )}
      <ol className="rows">
        {contacts.map((contact, index) => (
          <ListRow
            key={contact.id}
            icon={person}
            title={contact.name}
            subtitle={formatPhoneNumber(contact.mobile)}
          >
            {contacts.length > 1 && (
              <IconButton
                icon={arrowUp}
                label={`Move ${contact.name} up`}
                isDisabled={index === 0 || reorder.isPending}
                onClick={() => reorder.mutate(moveItem(contactIds, contact.id, -1))}
              />
            )}
            <IconButton
              icon={createOutline}
              label={`Edit ${contact.name}`}
              onClick={() => onEdit({ kind: "contact", contact })}
            />
          </ListRow>
        ))}
      </ol>
      <ErrorNotice title="Couldn’t change the order" error={reorder.error} />
      {contacts.length < LIMITS.contacts ? (
        <Button
          variant="tinted"
          icon={add}
          label="Add contact"
          onClick={() => onEdit({ kind: "contact" })}
        />
      ) : (
        <p className="secondary muted">{describeErrorCode("contactLimitReached")}</p>
      )}
    </Section>
  );
}
