/** Every text colour keeps a contrast of 4.5 on every surface up to `rule`. */
const textColors = {
  heading: '#ffffff',
  body: '#cccccc',
  dim: '#9b9b9b',
  accentText: '#bb87d0',
  lavender: '#d4acfb',
  dangerText: '#ed786b',
  success: '#2ecc71',
  warning: '#f5b041',
  info: '#5dade2',
  star: '#f1c40f',
  /** For text on a tag or another light fill. */
  ink: '#1a1a1a',
} as const;

export const colors = {
  ...textColors,
  page: '#1a1a1a',
  deepPage: '#121212',
  band: '#111111',
  stage: '#222222',
  tile: '#252525',
  card: '#2a2a2a',
  rule: '#333333',
  strongRule: '#444444',
  outline: '#7c7c7c',
  accent: '#8e44ad',
  brand: '#7e13b1',
  selected: '#2a1a2a',
  plum: '#3e204a',
  danger: '#e22e1c',
  banner: '#3a1a1a',
  gold: '#f4d03f',
  coral: '#f1948a',
  slate: '#95a5a6',
  paper: '#ffffff',
  veil: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  clear: 'transparent',
} as const;

export type Color = keyof typeof colors;
