.home {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: calc(var(--inset-top) + 16px) 0 calc(var(--inset-bottom) + 20px);
  background: linear-gradient(160deg, #4d6489, #6b6283 55%, #7c5c52);
  color: #fff;
}

@media (prefers-color-scheme: dark) {
  .home {
    background: linear-gradient(160deg, #26334d, #383149 55%, #45322f);
  }
}

.widget-grid {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px;
  padding: 0 16px;
  overflow-y: auto;
}

.widget {
  position: relative;
}

.widget-content {
  display: block;
  width: 100%;
  height: 100%;
  text-align: start;
}

.widget-content:disabled {
  opacity: 0.3;
}

.widget-actions {
  position: absolute;
  inset: 0;
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  gap: 8px;
}

.widget-picker,
.dock {
  display: flex;
  justify-content: center;
  gap: 8px;
}

.dock button {
  display: grid;
  justify-items: center;
  gap: 6px;
  width: 84px;
  font-size: 13px;
}

.dock .app-icon {
  width: 56px;
  height: 56px;
}

.app-icon.neutral {
  background: var(--surface);
  color: var(--accent);
}
