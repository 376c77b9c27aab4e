const light = {
  ink: '#09090B',
  /** Secondary text on a card; on the page or an inset use `mutedOnGrey`. */
  muted: '#71717A',
  mutedOnGrey: '#52525B',
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F4F4F5',
  border: '#E4E4E7',
  action: '#18181B',
  onAction: '#FFFFFF',
  gold: '#D4AF37',
  goldText: '#85691A',
  goldTint: '#FBF6E4',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  /** Banners and feature cards are dark in both schemes. */
  night: '#18181B',
  fir: '#15302A',
  wine: '#4A1220',
  onNight: '#FFFFFF',
  onNightMuted: '#D4D4D8',
  saleBadge: '#C81E1E',
  floating: 'rgba(255, 255, 255, 0.92)',
  scrim: 'rgba(9, 9, 11, 0.45)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  ink: '#FAFAFA',
  muted: '#A1A1AA',
  mutedOnGrey: '#B4B4BC',
  page: '#09090B',
  card: '#18181B',
  inset: '#27272A',
  border: '#34343A',
  action: '#FAFAFA',
  onAction: '#09090B',
  goldText: '#D4AF37',
  goldTint: '#2E2710',
  danger: '#F98080',
  dangerTint: '#3A1515',
  success: '#34D399',
  successTint: '#0B2E22',
  warning: '#FBBF24',
  warningTint: '#33260A',
  night: '#27272A',
  floating: 'rgba(24, 24, 27, 0.88)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

export const consolePalette = { sidebar: '#0A1628', accent: '#2563EB', page: '#F5F6F8' };
