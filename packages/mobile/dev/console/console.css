/* The color variables are set from the design tokens in main.tsx. */
@font-face {
  font-family: Inter;
  src: url('@evenfare/shared/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@evenfare/shared/assets/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px 24px;
  background: var(--inset);
  color: var(--ink);
  font:
    14px/20px Inter,
    sans-serif;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  width: 406px;
  height: clamp(584px, 100vh - 32px, 860px);
  overflow: hidden;
  border: 8px solid var(--heroStart);
  border-radius: 36px;
  outline: 1px solid var(--rule);
  background: var(--canvas);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#console {
  flex: 1;
  min-width: 0;
  max-width: 820px;
}
h1 {
  padding: 8px 0 16px;
  font-size: 20px;
  font-weight: 600;
}
h2 {
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  column-gap: 16px;
}
section,
article {
  display: grid;
  gap: 8px;
  overflow-wrap: anywhere;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--canvas);
}
article + article {
  padding-top: 8px;
  border-top: 1px solid var(--rule);
}
ol {
  padding-left: 20px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row input {
  flex: 1;
  min-width: 0;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 24px;
}
.muted {
  color: var(--muted);
}
.code {
  font-size: 32px;
  line-height: 38px;
  font-weight: 600;
  letter-spacing: 0.12em;
}

button,
select,
input {
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--accentFill);
}

[role='alert'] {
  position: sticky;
  top: 8px;
  z-index: 1;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--dangerWash);
  color: var(--danger);
}

@media (width < 760px) {
  body {
    display: block;
    padding: 0;
  }
  .phone {
    position: static;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  #console {
    padding: 16px;
  }
}
