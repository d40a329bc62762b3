// Every colour of the app. Text colours reach 4.5:1 on the grounds that they
// are used on; `accent` and `chart` colours are for shapes only.
const WHITE = '#FFFFFF';

const BOTH = {
  primary: '#0066DD',
  onSolid: WHITE,
  onSolidVeil: 'rgba(0, 0, 0, 0.18)',
  onSolidDisc: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
  // Grounds for white text and icons.
  solid: {
    blue: '#0066DD',
    indigo: '#3D5BE0',
    purple: '#7A3FF0',
    green: '#1B7F3B',
    teal: '#0E7C70',
    orange: '#B85300',
    red: '#C62F3B',
    grey: '#5F677A',
  },
};

const light = {
  ...BOTH,
  page: '#F9F9FF',
  card: WHITE,
  field: '#F6F7F9',
  track: '#ECEDF3',
  thumb: WHITE,
  hairline: 'rgba(0, 0, 0, 0.07)',
  border: '#D5D8E2',
  hover: 'rgba(0, 102, 221, 0.06)',
  backdrop: 'rgba(16, 20, 32, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  glow: 'rgba(0, 122, 255, 0.3)',
  ink: '#363D4E',
  muted: '#5F677A',
  link: '#005FCE',
  linkSoft: '#E3EFFF',
  positive: '#155724',
  positiveSoft: '#D4EDDA',
  negative: '#721C24',
  negativeSoft: '#F8D7DA',
  warning: '#7A5B00',
  warningSoft: '#FFF3CD',
  danger: '#C0212E',
  chart: {
    current: '#007AFF',
    previous: '#B9C2D6',
    up: '#34C759',
    down: '#F0525F',
    new: '#37BCAC',
    lost: '#FF9500',
    goal: '#8A4FFF',
  },
};

const dark = {
  ...BOTH,
  page: '#10131B',
  card: '#1B202C',
  field: '#252B3A',
  track: '#252B3A',
  thumb: '#3D465C',
  hairline: 'rgba(255, 255, 255, 0.09)',
  border: '#414A60',
  hover: 'rgba(122, 181, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  glow: 'rgba(0, 122, 255, 0.22)',
  ink: '#ECEFF6',
  muted: '#A6AEC1',
  link: '#7AB5FF',
  linkSoft: '#18304F',
  positive: '#7FDC9A',
  positiveSoft: '#173824',
  negative: '#FFA3AA',
  negativeSoft: '#481E25',
  warning: '#F5CF6B',
  warningSoft: '#3D3110',
  danger: '#FF8F98',
  chart: {...light.chart, current: '#3D96FF', previous: '#566079'},
};

export const PALETTES = {light, dark};

// A tone is a text colour and the soft ground that goes with it.
export const TONES = {
  neutral: {text: 'muted', ground: 'track'},
  info: {text: 'link', ground: 'linkSoft'},
  positive: {text: 'positive', ground: 'positiveSoft'},
  negative: {text: 'negative', ground: 'negativeSoft'},
  warning: {text: 'warning', ground: 'warningSoft'},
};

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE = {
  hero: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32},
  header: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  section: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  strong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
};

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {hero: 16, card: 12, field: 10, chip: 8};

export const SIZE = {
  touch: 44,
  control: 56,
  sidebar: 240,
  crampedBelow: 300,
  wideFrom: 992,
  sheet: 520,
  form: 720,
  page: 1200,
};

export const cardSurface = colors => ({
  backgroundColor: colors.card,
  borderRadius: RADIUS.card,
  boxShadow: `0 2px 4px ${colors.shadow}`,
});
