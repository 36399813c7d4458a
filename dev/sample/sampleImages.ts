export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="11" fill="#0D3B66"/><path d="M27 10 15 26h8l-2 12 12-16h-8z" fill="#E9C46A"/></svg>`;
export const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200" viewBox="0 0 270 90">
  <path d="M8 72C20 44 38 6 48 9c9 3-9 52 0 54 8 2 18-34 26-32 7 2-2 26 6 27 8 0 16-24 22-22s0 23 9 23c12 0 22-42 30-40 7 2-3 40 5 41 9 1 18-22 25-20 6 2 4 16 14 16 14 0 50-16 74-20M46 84c60-9 130-10 196-8"
  fill="none" stroke="#0F2A56" stroke-width="3" stroke-linecap="round"/></svg>`;
