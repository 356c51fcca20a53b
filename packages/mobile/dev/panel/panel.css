.preview-page {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e4e7ee, #101114);
  color: light-dark(#1c1c1e, #fff);
  font: 14px/1.4 Inter-Medium;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#1c1c1e, #3a3a3c);
  border-radius: 36px;
  background: light-dark(#fcfcfc, #1c1c1e);
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 480px;
  max-height: calc(100vh - 28px);
  overflow-y: auto;
}

.panel section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #232326);
}

.panel :is(h1, h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}

.panel h1 {
  font: 24px Inter-Bold;
  letter-spacing: -0.5px;
}

.panel h2 {
  font: 16px Inter-SemiBold;
}

.panel :is(h3, p) {
  color: light-dark(#5c5c62, #a6a6ad);
  font: inherit;
}

.panel ul:empty {
  display: none;
}

.panel li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 4px 0;
  text-align: right;
}

.panel strong {
  flex: none;
  font: 14px/1.4 Inter-Bold;
  user-select: all;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel button {
  padding: 7px 12px;
  border: 1px solid light-dark(#c9c9cf, #636366);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  border-color: #0761e0;
  background: #0761e0;
  color: #fff;
}

.panel .slider {
  display: grid;
  grid-template-columns: auto 1fr 84px;
  gap: 12px;
  text-align: right;
  accent-color: #0761e0;
}
