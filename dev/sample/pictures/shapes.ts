// SVG fragments for a view box of 400 × 300.

export const SKIES = {
  day: ['#4c9be8', '#cfe9fb'],
  sunset: ['#5b4b9e', '#ffb067'],
  night: ['#070d22', '#27406e'],
  overcast: ['#7d8fa3', '#dfe5ea'],
} as const;

const SKIN_COLORS = ['#f1c7a3', '#8d5a3b', '#d9a179', '#5c3a26'];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function positionShape(x: number, y: number, scale: number, shape: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

function drawShadow(radius: number, y = 0): string {
  return `<ellipse cy="${y}" rx="${radius}" ry="${radius / 5}" fill="#000" opacity=".25"/>`;
}

export function drawField([top, bottom]: readonly [string, string], horizon = 150): string {
  const trees = repeatShape(
    15,
    (index) => `<circle cx="${index * 29}" cy="${horizon - 2}" r="${15 + ((index * 7) % 13)}"/>`,
  );
  const stripes = repeatShape(
    6,
    (index) => `<rect y="${horizon + index * (index + 1) * 6}" width="400" height="${index * 6 + 5}"/>`,
  );
  return `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <linearGradient id="grass" x2="0" y2="1"><stop stop-color="#4ea34b"/><stop offset="1" stop-color="#1f6e35"/></linearGradient>
    <rect width="400" height="${horizon}" fill="url(#sky)"/><g fill="#1d4a36">${trees}</g>
    <rect y="${horizon}" width="400" height="300" fill="url(#grass)"/><g fill="#fff" opacity=".06">${stripes}</g>`;
}

export function drawBall(): string {
  const panel = '<path d="M0-7V-14" stroke="#222"/><path d="M0-13.5L6-19A20 20 0 0 0-6-19Z" fill="#222"/>';
  const panels = repeatShape(5, (index) => `<g transform="rotate(${index * 72})">${panel}</g>`);
  return `${drawShadow(20, 19)}<circle r="20" fill="#fafafa"/><path d="M0-8L7.6-2.5 4.7 6.5H-4.7L-7.6-2.5Z" fill="#222"/>${panels}`;
}

export function drawGoal(): string {
  const net =
    repeatShape(25, (index) => `M${index * 8 - 96} -70V-4`) + repeatShape(9, (index) => `M-100 ${-4 - index * 8}H100`);
  return `<path d="${net}" stroke="#fff" stroke-width=".5" opacity=".6"/>
    <path d="M-100 0V-70H100V0" fill="none" stroke="#fff" stroke-width="4"/><path d="M-400 0H400" stroke="#fff" opacity=".8"/>`;
}

const POSES = {
  standing: { arms: 'M-15-38L-11-60H11L15-38', legs: 'M-6 0V-34M6 0V-34' },
  cheering: { arms: 'M-25-84L-11-61H11L25-84', legs: 'M-10 0L-5-34M10 0L5-34' },
  kicking: { arms: 'M-30-48L-11-60H11L28-68', legs: 'M-6 0L-5-34M38-18L20-20 5-34' },
};

export function drawPlayer(pose: keyof typeof POSES, kitColor: string, shirtNumber: number): string {
  const skinColor = SKIN_COLORS[shirtNumber % SKIN_COLORS.length];
  return `${drawShadow(20, 2)}
    <path d="${POSES[pose].arms}${POSES[pose].legs}" fill="none" stroke="${skinColor}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    <rect x="-12" y="-39" width="24" height="16" rx="3" fill="#fff"/><rect x="-14" y="-66" width="28" height="31" rx="6" fill="${kitColor}"/>
    <circle cy="-76" r="9" fill="${skinColor}"/><circle cy="-79" r="9.5" fill="#2e1d14"/>
    <text y="-45" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="15" fill="#fff">${shirtNumber}</text>`;
}

export function drawTrophy(): string {
  return `${drawShadow(42)}<path d="M-30-112H-50Q-52-76-22-72M30-112H50Q52-76 22-72" fill="none" stroke="#d9a013" stroke-width="7"/>
    <path d="M-34-124H34Q36-62 6-54V-34L20-24H-20L-6-34V-54Q-36-62-34-124Z" fill="#f7c631"/>
    <path d="M-24-116Q-24-80-12-68" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity=".6"/>
    <rect x="-30" y="-24" width="60" height="24" rx="2" fill="#3a2617"/><rect x="-17" y="-17" width="34" height="10" fill="#f7c631"/>`;
}

export function drawMedal(): string {
  return `<path d="M-70-200H-34L14-36H-14Z" fill="#1f5fd0"/><path d="M70-200H34L-14-36H14Z" fill="#e23b3b"/>
    <circle r="46" fill="#d9a013"/><circle r="38" fill="#f7c631"/>
    <path d="M0-26L7.5-9 25-8 12 4 16 22 0 12-16 22-12 4-25-8-7.5-9Z" fill="#fff3c4"/>`;
}

export function drawCone(): string {
  return `${drawShadow(22)}<path d="M-3-44H3L15-4H20V0H-20V-4H-15Z" fill="#ff7a1a"/><path d="M-8-28H8L10.5-19H-10.5Z" fill="#fff"/>`;
}

export function drawCornerFlag(): string {
  return `<path d="M-300 60L0 0 300 90M-70 14Q0 50 64 19" fill="none" stroke="#fff" stroke-width="3" opacity=".85"/>
    <path d="M0 0V-150" stroke="#fff" stroke-width="4"/><path d="M2-150Q30-156 62-134Q30-122 2-112Z" fill="#ffd21f"/>`;
}

export function drawFloodlight(): string {
  return `<circle cy="-120" r="26" fill="#fff9d6" opacity=".7" style="filter: blur(14px)"/>
    <path d="M0 0V-112" stroke="#9aa7ba" stroke-width="3"/><rect x="-16" y="-128" width="32" height="16" rx="2" fill="#fff"/>`;
}
