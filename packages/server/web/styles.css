/* The color properties come from the design tokens, in the document's head. */
@import './panel.css';

/* The map's labels. The descriptor pins the variable font to one weight. */
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--ink);
  font:
    1rem/1.375 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 600;

  svg {
    display: block;
    width: 28px;
  }
}

.car {
  aspect-ratio: 1;
  background: var(--carImage) center / contain;
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 20px;
  text-align: center;

  h1 {
    font-size: 2rem;
    line-height: 1.1875;
    letter-spacing: -0.02em;
  }

  .muted {
    max-width: 19rem;
    margin: 8px auto 0;
    font-size: 1rem;
    text-wrap: balance;
  }

  .brand {
    flex-direction: column;
  }

  .brand svg {
    width: 64px;
  }
}

#trip {
  display: flex;
  flex-direction: column-reverse;
  min-height: 100dvh;

  .brand {
    position: absolute;
    z-index: 2;
    top: max(16px, env(safe-area-inset-top));
    left: max(16px, env(safe-area-inset-left));
    padding: 8px 14px 8px 8px;
    border-radius: 16px;
    background: var(--raised);
    box-shadow: 0 2px 10px rgb(0 0 0 / 10%);
  }
}

/* The map continues under the panel's rounded corners. */
.map-frame {
  --overlap: 22px;
  position: relative;
  z-index: 0;
  flex: 1;
  min-height: 40dvh;
  margin-bottom: calc(-1 * var(--overlap));
  background: var(--mapLand);
}

#map {
  position: absolute;
  inset: 0;

  .car {
    z-index: 1;
    width: 40px;
  }

  .pin svg {
    display: block;
  }

  .pin text {
    font-family: 'Inter Variable', sans-serif;
  }
}

#map-unavailable {
  position: absolute;
  inset: 50% 0 auto;
  max-width: 16rem;
  margin-inline: auto;
  text-align: center;
  translate: 0 -50%;
}

.map-controls {
  position: absolute;
  z-index: 2;
  right: 16px;
  bottom: calc(var(--overlap) + 8px);
  display: grid;
  justify-items: end;
  gap: 8px;
}

#recenter {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: var(--raised);
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
  color: var(--accent);
  font: inherit;
  font-weight: 500;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
}

#map-credit {
  padding: 0 4px;
  border-radius: 4px;
  background: var(--canvas);
  color: var(--muted);
  font-size: 10px;
  line-height: 16px;
}

#panel {
  z-index: 1;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
  border-radius: 22px 22px 0 0;
  background: var(--canvas);
  box-shadow:
    0 0 0 1px var(--raised),
    0 -4px 10px rgb(0 0 0 / 10%);
}

@media (min-width: 720px) {
  .map-frame {
    --overlap: 0px;
  }

  #map-unavailable {
    left: 416px;
  }

  #panel {
    position: absolute;
    top: calc(40px + 2rem);
    left: max(16px, env(safe-area-inset-left));
    width: 400px;
    max-height: calc(100dvh - 56px - 2rem);
    overflow-y: auto;
    border-radius: 22px;
    box-shadow:
      0 0 0 1px var(--raised),
      0 2px 10px rgb(0 0 0 / 10%);
  }
}
