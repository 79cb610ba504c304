.popup {
  position: absolute;
  bottom: calc(var(--inset-bottom) + 16px);
  right: 0;
  left: 0;
  width: fit-content;
  margin: auto;
  z-index: 10001;
  filter: drop-shadow(0 6px 16px #0006);
  cursor: grab;
  touch-action: none;
  user-select: none;
}

@media (prefers-reduced-motion: no-preference) {
  .popup {
    animation: slide-in 250ms ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(130%);
  }
}

.heads-up {
  position: absolute;
  inset: calc(var(--inset-top) + 6px) 10px auto;
  z-index: 10002;
  filter: drop-shadow(0 4px 12px #0006);
}

.shade {
  position: absolute;
  inset: 0;
  z-index: 10003;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px 12px calc(var(--inset-bottom) + 12px);
  border-top: var(--inset-top) solid #101015;
  overflow-y: auto;
  background: var(--shade);
  color: var(--text);
}

.shade h2 {
  margin: 0 10px 8px;
  font: 22px Figtree-SemiBold;
}

.shade p {
  margin: 32px 0;
  text-align: center;
}

.shade > .pill {
  align-self: flex-end;
  margin-top: 4px;
}

.notification {
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
}

.notification-content {
  display: flex;
  gap: 14px;
  width: 100%;
  padding: 16px;
  overflow-wrap: anywhere;
  text-align: start;
}

.notification-content strong {
  display: block;
  font: 15px/1.35 Figtree-SemiBold;
}

.notification-content strong + span {
  color: var(--secondary-text);
  white-space: pre-line;
}

.notification-action {
  min-width: 48px;
  height: 48px;
  margin: -14px 0 2px 50px;
  padding: 0 12px;
  color: var(--accent);
  font-family: Figtree-SemiBold;
}

.dialog-backdrop {
  position: absolute;
  inset: 0;
  z-index: 10004;
  display: grid;
  place-items: center;
  padding: 24px;
  background: #0009;
}

.dialog {
  display: grid;
  gap: 4px;
  box-sizing: border-box;
  width: 100%;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  color: var(--text);
  overflow-wrap: anywhere;
  text-align: center;
}

.dialog h2 {
  margin: 0 0 14px;
  font: 18px/1.35 Figtree-SemiBold;
}

.dialog p {
  margin: -10px 0 14px;
  color: var(--secondary-text);
}

.dialog button {
  min-height: 52px;
  border-radius: 12px;
  background: var(--accent-container);
  font-family: Figtree-SemiBold;
}
