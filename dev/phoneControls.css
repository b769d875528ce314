/* Gives the browser's switch, slider and header the shape that they have on an iPhone. */
:root {
  --fill: #ebebeb;
  --inverse: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --fill: #404040;
    --inverse: #0a0a0a;
  }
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

  &::-webkit-slider-thumb {
    appearance: none;
    width: 26px;
    height: 26px;
    border-radius: 50%;
    background: #ffffff;
    box-shadow:
      0 0 0 0.5px rgb(0 0 0 / 8%),
      0 2px 6px rgb(0 0 0 / 22%);
  }
}

div:has(> div > h1[aria-level='1']) {
  padding-inline: 16px;
}
