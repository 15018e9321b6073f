.field {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  display: block;
  padding: 4px 0 8px;
  font-size: 0.875rem;
  font-weight: 700;
}

.field > p:not(:empty) {
  margin-top: 8px;
}

.field + .button,
form h3 {
  margin-top: 12px;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}

.field-box {
  display: flex;
  align-items: center;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.field-box:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field-box.invalid {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-box input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 0;
  border-radius: inherit;
  outline: none;
  background: none;
}

.field-box .button {
  margin-right: 4px;
  color: var(--textMuted);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  position: relative;
  flex-grow: 1;
}

.chip input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.chip span {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  font-size: 0.875rem;
  font-weight: 700;
}

.chip :checked + span {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}

.chip :focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

dialog {
  width: 100%;
  max-width: none;
  max-height: 94%;
  margin: auto 0 0;
  padding: 12px 20px 24px;
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: inherit;
  overscroll-behavior: contain;
}

dialog::backdrop {
  background: var(--scrim);
  opacity: 0.6;
}

dialog h2 {
  font-size: 1.375rem;
}

.spinner {
  width: 20px;
  height: 20px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@media (min-width: 600px) {
  dialog {
    width: 520px;
    margin: auto;
    padding: 20px 28px 28px;
    border-radius: 28px;
  }
}
