// The app's icons as SVG markup on a 1024 x 1024 canvas.
const TRAINER_SHAPES = `
  <path d="M2 1h6l11 15 22-2 4-5h19l8 8 15 1q6 1 6 5t-6 6q-14 3-30 2L7 23zM47 12h8v6H43zM57 12h6l6 6H57z" fill-rule="evenodd"/>
  <path d="M39 8q16-5 28-1 2 3-2 3H40zM0 20q10-2 20 0-10 3-20 0z"/>
  <path d="M94 10q2 13 0 26-2-13 0-26zM92 20l7 3-7 3zM55 30h3l-1 7h-2zM81 29h2l1 8h-2z"/>
  <ellipse cx="55" cy="38" rx="6" ry="3"/>
  <ellipse cx="82" cy="38" rx="5" ry="2.8"/>`;

/** Returns the white trainer, `width` wide, climbing at the horizontal center of the canvas. */
function drawTrainer(width, centerY) {
  const transform = `translate(512 ${centerY}) rotate(-16) scale(${width / 100}) translate(-49 -22)`;
  return `<g fill="#fff" transform="${transform}">${TRAINER_SHAPES}</g>`;
}

/** Returns the dawn sky. A `scale` below 1 shrinks the scene around the center while it still fills the canvas. */
function drawSky(scale = 1) {
  return `
    <linearGradient id="sky" x2="0" y2="900" gradientUnits="userSpaceOnUse">
      <stop stop-color="#14284B"/><stop offset=".62" stop-color="#24589A"/><stop offset="1" stop-color="#7FB2E0"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFB765"/>
      <stop offset=".35" stop-color="#FFB765" stop-opacity=".8"/>
      <stop offset="1" stop-color="#FFB765" stop-opacity="0"/>
    </radialGradient>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <rect x="-300" y="-300" width="1624" height="1624" fill="url(#sky)"/>
      <ellipse cx="690" cy="850" rx="820" ry="400" fill="url(#glow)"/>
      <circle cx="690" cy="820" r="112" fill="#FFF1CF"/>
      <path d="M-300 850q150-60 300 0 80-66 180-22 84-56 180 0 100-44 190 14 110-34 200 6 60-76 170-46 50-34 104-20 150-40 300 40v520H-300z" fill="#fff" opacity=".42"/>
      <path d="M-300 910q150-50 300 0 110-56 220-10 100-48 210 2 110-40 220 2 90-62 210-26 80-36 164-14 150-30 300 30v450H-300z" fill="#F7FAFC"/>
    </g>`;
}

const APP_ICON = drawSky() + drawTrainer(760, 420);
const ROUND_ICON = `<clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath><g clip-path="url(#circle)">${APP_ICON}</g>`;
// Android shows the central two thirds of an adaptive icon's layers.
const ADAPTIVE_SCALE = 2 / 3;

export const ICONS = [
  { fileName: "icon.png", sizePx: 1024, markup: APP_ICON, isOpaque: true },
  { fileName: "adaptive-icon-background.png", sizePx: 512, markup: drawSky(ADAPTIVE_SCALE), isOpaque: true },
  { fileName: "adaptive-icon-foreground.png", sizePx: 512, markup: drawTrainer(500, 460) },
  { fileName: "adaptive-icon-monochrome.png", sizePx: 512, markup: drawTrainer(500, 512) },
  { fileName: "notification-icon.png", sizePx: 96, markup: drawTrainer(960, 512) },
  { fileName: "splash-icon.png", sizePx: 640, markup: ROUND_ICON },
];
