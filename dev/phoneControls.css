/* Gives the browser's layout, switch, slider and header the behavior that they have on an iPhone. */
:root {
  --active: #262626;
  --fill: #ebebeb;
  --inverse: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --active: #f5f5f5;
    --fill: #404040;
    --inverse: #0a0a0a;
  }
}

/* Yoga shrinks nothing by default. Without specificity, a component's own style still applies. */
:where(svg, div[dir='auto']) {
  flex-shrink: 0;
  max-width: 100%;
}

/* The Fast Refresh badge would show in screenshots. */
.__expo_fast_refresh {
  display: none !important;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100% !important;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
  }

  &:has(> :checked) > :nth-child(2) {
    margin-left: -29px !important;
    background: var(--inverse) !important;
  }
}

input[type='range'] {
  appearance: none;
  background: linear-gradient(var(--fill), var(--fill)) center / 100% 4px no-repeat;
  overflow: hidden;

  &::-webkit-slider-thumb {
    appearance: none;
    width: 32px;
    height: 32px;
    background: radial-gradient(closest-side, #ffffff 12.5px, rgb(0 0 0 / 20%) 13px, transparent);
    /* Paints the track from its start up to the thumb. */
    border-image: linear-gradient(transparent 14px, var(--active) 0 18px, transparent 0) 0 0 0 1 / 0
      0 0 calc(100vw + 3px) / 0 0 0 100vw;
  }
}

div:has(> div > h1[aria-level='1']) {
  padding-inline: 16px;
}
