button,
select,
textarea {
  box-sizing: border-box;
  padding: 7px 11px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: 13px/1.3 Figtree-SemiBold;
}

button,
summary,
.toggle,
input {
  cursor: pointer;
}

button:hover {
  background: var(--fill-hover);
}

button:active {
  opacity: 0.7;
}

button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

button[aria-pressed='true'] {
  background: var(--primary-container);
  box-shadow: inset 0 0 0 1.5px var(--primary);
}

textarea {
  font: 12px/1.4 monospace;
  resize: vertical;
}

.section {
  border-radius: 16px;
  background: var(--surface);
}

.section summary {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 11px 14px;
  color: var(--secondary-text);
}

.section summary .icon:first-child {
  color: var(--primary);
}

.section[open] summary .icon:last-child {
  rotate: 180deg;
}

.section h2 {
  margin: 0;
  color: var(--text);
  font: 15px Figtree-Bold;
}

.status {
  flex: 1;
  font-size: 12.5px;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.section-body {
  display: grid;
  gap: 9px;
  padding: 0 14px 14px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons button {
  flex: 1 1 auto;
}

.device-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(135px, 1fr));
  gap: 6px;
  margin-bottom: 4px;
}

.device-list button {
  position: relative;
  text-align: start;
}

.device-list small {
  display: block;
  color: var(--secondary-text);
  font: 12px Figtree-Regular;
}

.device-list [data-connected='true']::after {
  content: '';
  position: absolute;
  inset: auto 10px 11px auto;
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: #1b9a5f;
}

.field {
  display: grid;
  grid-template-columns: 66px 1fr auto;
  align-items: center;
}

.field input {
  min-width: 0;
  margin: 0;
  accent-color: var(--primary);
}

.value {
  width: 62px;
  font-family: Figtree-SemiBold;
  text-align: end;
}

.choice {
  display: flex;
  gap: 4px;
}

.choice button {
  flex: 1;
  padding-inline: 4px;
}

.toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 9px 24px;
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.toggle input {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 6.5px, transparent 7.5px) left / 20px no-repeat #948882;
  transition: background-position 120ms;
}

.toggle input:checked {
  background-color: #c4432a;
  background-position: right;
}

.hint,
.error {
  margin: 0;
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}

.error {
  color: var(--error);
}
