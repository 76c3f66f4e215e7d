/* The content of the arrival panel. */
#headline {
  font-size: 1.125rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

strong {
  font-weight: 600;
}

.accent {
  color: var(--accent);
}

.positive {
  color: var(--positive);
}

.progress {
  display: flex;
  flex-wrap: wrap;
  margin-top: 4px;
}

#arrival {
  flex: 1 1 auto;
  font-variant-numeric: tabular-nums;
}

.countdown {
  font-size: 2.6875rem;
  font-weight: 500;
  line-height: 1.12;
  overflow-wrap: normal;
  letter-spacing: -0.025em;
}

#panel:has(.stale) .countdown {
  color: var(--muted);
}

#track {
  position: relative;
  margin: 0 -20px 0 auto;

  &:empty {
    display: none;
  }

  svg {
    position: absolute;
  }

  line {
    stroke: var(--accent);
  }

  path {
    fill: none;
    stroke: var(--rule);
  }

  circle {
    fill: var(--canvas);
    stroke: var(--outline);
  }

  .labels {
    display: grid;
    align-items: center;
  }

  p {
    margin-right: 20px;
    font-size: 0.875rem;
    line-height: 1;
    white-space: nowrap;
  }

  .traveled {
    stroke: var(--accent);
    stroke-dasharray: var(--traveled) var(--length);
  }

  circle.reached {
    fill: var(--accent);
    stroke: var(--accent);
  }

  p.reached {
    color: var(--muted);
  }

  .car {
    position: absolute;
    top: 0;
    left: 0;
    offset-distance: var(--traveled);
    offset-rotate: auto 90deg;
  }

  @media (prefers-reduced-motion: no-preference) {
    .traveled,
    .car {
      transition:
        stroke-dasharray 500ms,
        offset-distance 500ms;
    }
  }
}

.note {
  margin-top: 12px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--inset);
  font-size: 0.875rem;

  &.stale {
    background: var(--cautionWash);
    color: var(--caution);
  }
}

.driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-top: 12px;
  padding: 12px;
  border: 1px solid var(--rule);
  border-radius: 10px;

  div {
    flex: 1 1 4.5rem;
  }
}

.avatar {
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--inset);
  font-size: 18px;
  font-weight: 600;
}

.plate {
  padding: 4px 8px;
  border: 1.5px solid var(--ink);
  border-radius: 6px;
  font-weight: 600;
  letter-spacing: 0.5px;
}
