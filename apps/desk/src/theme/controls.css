:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible,
.mantine-MultiSelect-inputField:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
  width: 20px;
  height: 20px;
}

[dir='rtl'] .mirrored {
  scale: -1 1;
}

/* Buttons grow with their text instead of clipping it. */
.mantine-Button-root {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  height: auto;
  min-height: 44px;
  max-width: 100%;
  padding: 6px 16px;
}

.mantine-Button-label {
  line-height: 1.5;
  white-space: normal;
}

.mantine-Input-wrapper {
  --input-height-md: 3rem;
  --input-padding: 12px;
  --input-right-section-size: 44px;
  --input-left-section-size: 44px;
}

/* A phone whose browser is set to large text: a date or a choice needs nearly the whole width. */
@media (width < 12em) {
  .mantine-Input-wrapper {
    --input-padding: 4px;
    --input-right-section-size: 24px;
  }
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--input-border);
  --input-bd-focus: var(--accent);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  line-height: 1.5;
}

.mantine-Checkbox-body {
  align-items: center;
}

.mantine-Checkbox-label,
.mantine-MultiSelect-option {
  display: flex;
  align-items: center;
  min-height: 44px;
}

.mantine-MultiSelect-input {
  padding-block: 3px;
}

.mantine-MultiSelect-inputField {
  min-width: 100px;
  min-height: 2.75rem;
}

.mantine-MultiSelect-pill {
  --pill-height: 2.75rem;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 1rem;
  font-weight: 600;
}

.mantine-MultiSelect-pill button {
  min-width: 44px;
  min-height: 44px;
  --cb-icon-size: 18px;
}

.mantine-Modal-content {
  border-radius: 24px;
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.5;
}

/* The actions stay in view below a long review. */
.dialog-actions {
  position: sticky;
  bottom: 0;
  padding-block: 16px 20px;
  background: var(--card);
}

.tag {
  flex: none;
  max-width: 100%;
  padding: 1px 10px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 14px;
  object-fit: cover;
  background: var(--tone-tint);
  color: var(--tone);
}

.thumbnail {
  flex: none;
  width: 72px;
  height: 54px;
  border-radius: 12px;
  background: var(--subtle-tint);
  object-fit: cover;
}

.callout {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--tone-tint);
}

.callout > .lucide {
  margin-top: 0.2rem;
  color: var(--tone);
}

/* An English input inside the Arabic page, and the reverse, follows its own direction. */
.mantine-Input-input[dir] {
  text-align: start;
}

/* Numbers, references and links keep their own order, but line up with their Arabic label. */
[dir='rtl'] .mantine-Input-input[dir='auto'] {
  text-align: right;
}

[dir='rtl'] ::-webkit-calendar-picker-indicator {
  margin-inline: 8px 0;
}
