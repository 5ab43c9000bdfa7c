import { msg } from '../words.js';

/** What Excel's plain CSV is written in, with the `countries` in which Windows usually has each. */
export const ENCODINGS = {
  'windows-1252': { label: msg('Western European') },
  gb18030: { label: msg('Simplified Chinese'), countries: 'CN' },
  big5: { label: msg('Traditional Chinese'), countries: 'HK MO TW' },
  shift_jis: { label: msg('Japanese'), countries: 'JP' },
  'euc-kr': { label: msg('Korean'), countries: 'KR' },
  'windows-1250': { label: msg('Central European'), countries: 'AL BA CZ HR HU PL RO RS SI SK' },
  'windows-1251': { label: msg('Cyrillic'), countries: 'BG BY KG KZ MK MN RU UA' },
  'windows-1253': { label: msg('Greek'), countries: 'CY GR' },
  'windows-1254': { label: msg('Turkish'), countries: 'AZ TR' },
  'windows-1255': { label: msg('Hebrew'), countries: 'IL' },
  'windows-1256': { label: msg('Arabic'), countries: 'AE BH DZ EG IQ IR JO KW LB LY OM QA SA' },
  'windows-1257': { label: msg('Baltic'), countries: 'EE LT LV' },
  'windows-1258': { label: msg('Vietnamese'), countries: 'VN' },
  'windows-874': { label: msg('Thai'), countries: 'TH' },
  macintosh: { label: msg('Western European (Mac)') },
};

export const usualEncodingIn = (country) =>
  Object.keys(ENCODINGS).find((name) => ENCODINGS[name].countries?.includes(country)) ??
  'windows-1252';
