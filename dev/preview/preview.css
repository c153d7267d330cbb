:root {
  color-scheme: light dark;
}
.preview {
  display: grid;
  grid-template: 100% / 1fr 390px 1fr;
  width: 100%;
  background: light-dark(#dde1ec, #05070f);
  font:
    14px system-ui,
    sans-serif;
}
.preview main {
  grid-column: 2;
  display: flex;
  overflow: hidden;
}
.preview main[inert] {
  filter: brightness(0.3);
}
.preview main input {
  outline: none;
  min-width: 0;
}

/* React Native swaps a text's left and right in a right-to-left layout. Browsers do not. */
main > [dir='rtl'] :not(input)[style*='text-align: left'] {
  text-align: right !important;
}
main > [dir='rtl'] :not(input)[style*='text-align: right'] {
  text-align: left !important;
}

aside {
  max-width: 360px;
  padding: 0 24px;
  overflow: auto;
  overflow-wrap: anywhere;
}
aside h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
aside label {
  display: block;
  margin-top: 6px;
}
aside .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.activity {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 22px;
}
.activity .line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.activity strong {
  font-size: 28px;
  white-space: nowrap;
}
.activity .bar {
  display: flex;
  align-items: end;
  gap: 3px;
}
.activity i {
  flex: 1;
  border-radius: 3px;
}

.map {
  --street: light-dark(#fff, #2c3550);
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
  background:
    repeating-linear-gradient(
      98deg,
      var(--street) 0 5px,
      transparent 6px 57px,
      var(--street) 58px 59px,
      transparent 60px 115px,
      var(--street) 116px
    ),
    repeating-linear-gradient(8deg, var(--street) 0 1px, transparent 2px 51px, var(--street) 52px),
    light-dark(#eef0f4, #1b2238);
}
.map polyline {
  fill: none;
  stroke-width: 5;
  stroke-linecap: round;
}

.wheel {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  height: 100%;
  background: linear-gradient(light-dark(#f2f4f9, #232a40) 0 0) center / 100% 34px no-repeat;
}
.wheel div {
  display: grid;
  width: 56px;
  text-align: center;
}
.wheel span {
  font-size: 17px;
  line-height: 22px;
  opacity: 0.4;
  cursor: pointer;
}
.wheel input {
  width: 100%;
  height: 34px;
  padding: 0;
  border: 0;
  background: none;
  font:
    22px system-ui,
    sans-serif;
  text-align: center;
  appearance: textfield;
}
.wheel input::-webkit-inner-spin-button {
  display: none;
}

@media (max-width: 500px) {
  .preview {
    grid-template-columns: 0 100%;
  }
  aside {
    display: none;
  }
}
