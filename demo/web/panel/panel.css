:root {
  color-scheme: light dark;
  --ground: light-dark(#eef4f6, #101618);
  --card: light-dark(#fff, #1f272b);
  --text: light-dark(#111, #fff);
  --soft: light-dark(#555, #bbb);
  --line: light-dark(#c3d3d9, #46545a);
  --trough: light-dark(#dcecf0, #323e43);
  --action: light-dark(#133e87, #b1f0f7);
  --on-action: light-dark(#fff, #1c1c1e);
  --amber: light-dark(#ffe9b8, #3a2a00);
  --on-amber: light-dark(#663c00, #ffc24d);
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  margin: 0;
  padding: 12px 20px;
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
#phone {
  position: sticky;
  top: 12px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: clamp(600px, 100vh - 44px, 844px);
  border: 10px solid #222b30;
  border-radius: 30px;
  background: var(--card);
  box-shadow: 0 6px 24px #0004;
}
#panel {
  flex: 0 1 780px;
  min-width: 0;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 330px), 1fr));
  gap: 10px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--card);
  box-shadow: 0 1px 3px #0002;
}
.wide {
  grid-column: 1 / -1;
}
h1,
h2,
p,
ol {
  margin: 0;
}
h1 {
  font-size: 19px;
}
h2 {
  font-size: 15px;
}
ol {
  padding-left: 20px;
}
li + li {
  margin-top: 2px;
}
summary {
  cursor: pointer;
  font-weight: 600;
}
details[open] summary {
  margin-bottom: 4px;
}
small {
  color: var(--soft);
  font-size: 13px;
}
output {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.spread {
  justify-content: space-between;
}
.tank {
  display: grid;
  gap: 5px;
}
.warning {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--amber);
  color: var(--on-amber);
}
button {
  min-height: 32px;
  padding: 0 11px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:hover:enabled {
  border-color: var(--action);
}
button:active:enabled {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.main,
button[aria-pressed='true'] {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}
.choices {
  display: flex;
  border-radius: 8px;
  background: var(--trough);
}
.choices button {
  flex: 1 1 auto;
  padding: 0 6px;
  border-color: transparent;
}
.choices button[aria-pressed='false'] {
  color: var(--text);
}
.bar {
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--trough);
}
.bar div {
  height: 100%;
  background: var(--action);
}
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px 8px;
}
label {
  display: flex;
  align-items: center;
  gap: 7px;
  min-height: 28px;
  cursor: pointer;
}
input {
  margin: 0;
  accent-color: var(--action);
}
input[type='checkbox'] {
  flex: none;
  width: 17px;
  height: 17px;
}
input[type='range'] {
  flex: 1;
  min-width: 0;
}
button.link {
  min-height: 0;
  padding: 0;
  border: 0;
  font-weight: inherit;
  text-decoration: underline;
}
/* One column, with the guide above the phone so that a visitor sees it first. */
@media (max-width: 820px) {
  body {
    flex-direction: column;
    align-items: stretch;
    gap: 10px;
    padding: 8px;
  }
  #panel,
  #panel > div,
  .cards {
    display: contents;
  }
  .wide {
    order: -1;
  }
  #phone {
    position: static;
    align-self: center;
    max-width: 100vw;
    border-width: 4px 0;
    border-radius: 0;
  }
  button,
  label {
    min-height: 44px;
  }
}
