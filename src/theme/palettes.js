const WHITE = '#FFFFFF';
const BRAND = '#0B6B5F';

// Each tone: [ink, tint] in light, then [ink, tint] in dark.
const TONES = {
  brand: [
    [BRAND, '#DDF3EE'],
    ['#6FD6C4', '#143A36'],
  ],
  green: [
    ['#15703F', '#DFF6E6'],
    ['#7BDBA1', '#173826'],
  ],
  amber: [
    ['#8F5300', '#FFF1CF'],
    ['#F5C46B', '#3D2F14'],
  ],
  red: [
    ['#B42318', '#FEE7E3'],
    ['#FFA399', '#452120'],
  ],
  blue: [
    ['#0A5BC4', '#E1EEFF'],
    ['#8FBEFF', '#182F4F'],
  ],
  indigo: [
    ['#4740C9', '#EAEBFF'],
    ['#B4B3FF', '#292A57'],
  ],
  violet: [
    ['#7232C2', '#F2E8FF'],
    ['#D2ADFF', '#362450'],
  ],
  rose: [
    ['#B0235F', '#FDE6F0'],
    ['#FFA0C8', '#461F32'],
  ],
  slate: [
    ['#475463', '#EDF0F3'],
    ['#C0CAD5', '#2E3945'],
  ],
};

/** `solid` is a fill that carries white text in both schemes. */
const tonesAt = (index) =>
  Object.fromEntries(
    Object.entries(TONES).map(([name, pairs]) => {
      const [ink, tint] = pairs[index];
      return [name, { ink, tint, solid: pairs[0][0] }];
    }),
  );

export const lightPalette = {
  tones: tonesAt(0),
  colors: {
    text: '#1C252E',
    muted: '#5B6877',
    onSolid: WHITE,
    onBrand: WHITE,
    header: BRAND,
    page: '#F4F6F8',
    card: WHITE,
    raised: WHITE,
    line: '#E3E8ED',
    border: '#8793A1',
    chat: '#F1EDE6',
    ownBubble: '#D9F5DF',
    welcome: '#EEF9F4',
    pressed: '#1C252E1A',
    scrim: '#0B101685',
    shadow: '#1C252E1F',
  },
};

export const darkPalette = {
  tones: tonesAt(1),
  colors: {
    text: '#EEF2F6',
    muted: '#A9B5C2',
    onSolid: WHITE,
    onBrand: '#04241F',
    header: '#0C4A43',
    page: '#141A21',
    card: '#1C252E',
    raised: '#28323D',
    line: '#303B47',
    border: '#738191',
    chat: '#10161C',
    ownBubble: '#17453A',
    welcome: '#112423',
    pressed: '#FFFFFF1F',
    scrim: '#000000A6',
    shadow: '#00000059',
  },
};
