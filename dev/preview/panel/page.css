:root {
  color-scheme: light dark;
  --background: light-dark(#efe9e4, #0f0c0b);
  --surface: light-dark(#fff, #211b19);
  --fill: light-dark(#f4efeb, #322a27);
  --fill-hover: light-dark(#eae1db, #423834);
  --text: light-dark(#221a17, #f6efeb);
  --secondary-text: light-dark(#6a5d57, #b5a7a0);
  --primary: light-dark(#c4432a, #ff9276);
  --on-primary: light-dark(#fff, #2e0f07);
  --primary-container: light-dark(#fce6df, #43251d);
  --error: light-dark(#b81a3d, #ff8a9f);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 13.5px/1.35 Figtree-Regular;
}

.page {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 24px;
}

.stage {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 410px;
}

.phone {
  max-height: calc(100dvh - 44px);
  border: 10px solid light-dark(#1c1816, #38312e);
  border-radius: 42px;
  box-shadow: 0 18px 44px -18px #0008;
}

.panel {
  display: flex;
  flex: 0 1 760px;
  flex-direction: column;
  gap: 14px;
  padding: 18px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

.panel-header h1 {
  margin: 0;
  font: 22px Figtree-ExtraBold;
}

.panel-header p {
  margin: 2px 0 0;
  color: var(--secondary-text);
  font-size: 13px;
}

.panel-header button:not(.primary) {
  background: var(--surface);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  align-items: start;
  gap: 10px;
}

.columns > div {
  display: grid;
  gap: 10px;
}

.panel-toggle {
  display: none;
}

@media (max-width: 840px) {
  .page {
    flex-direction: column;
    gap: 0;
    padding: 0;
  }

  .stage {
    flex: 1;
    width: auto;
  }

  .phone {
    display: block;
    max-width: 100vw;
    max-height: calc(100dvh - 44px);
    border: 0;
    border-radius: 0;
  }

  button.panel-toggle {
    z-index: 1;
    display: block;
    height: 44px;
    border-radius: 0;
    background: var(--surface);
  }

  .panel {
    position: fixed;
    inset: 40dvh 0 44px;
    padding: 16px;
    border-radius: 20px 20px 0 0;
    background: var(--background);
    box-shadow: 0 -8px 28px #0005;
  }

  .panel[data-open='false'] {
    display: none;
  }
}
