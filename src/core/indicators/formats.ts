/* eslint-disable no-bitwise, no-control-regex -- wire formats */
import {LB_PER_KG} from '../units';
import type {IndicatorUnit} from './keys';

export const KG_PER = {lb: 1 / LB_PER_KG, kg: 1, g: 0.001, t: 1000};

/** One scale's number, as the indicator shows it. */
export interface Shown {
  amount: number;
  /** Null where the format does not say, here and below. */
  unit: IndicatorUnit | null;
  net: boolean | null;
  /** The last digit was not sent, and is taken as 0. */
  lostDigit?: boolean;
}

export interface Display {
  /** Null for a scale that shows a menu, an error or an overload. */
  scales: (Shown | null)[];
  stable: boolean | null;
  /** The indicator has locked on to a weight, which is then no longer live. */
  held?: boolean;
}

export interface Format {
  name: string;
  /**
   * Matches a line less its last byte. The first group runs up to the end of the weight, and a
   * padded stream must keep it to one width. It is empty where the pattern fixes the width.
   */
  pattern: RegExp;
  /** Lines end with ETX, not with CR or LF. */
  endsWithEtx?: true;
  /** It also fits the weights on a printed ticket, so only an unbroken run of lines proves it. */
  bare?: true;
  /** Null for a line that proves to be damaged. */
  read(match: string[]): Display | null;
}

const NUMBER = /^ *([+-]?) *(\d+\.?\d*|\.\d+)$/;
const UNITS: Record<string, IndicatorUnit> = {l: 'lb', k: 'kg', g: 'g', t: 't'};

/** An indicator fills its display with eights as it starts, and with nines for a fault. */
const NO_WEIGHT = /8{6}|9{6}/;

function shown(
  digits: string,
  unit: string | null,
  net: boolean | null,
): Shown | null {
  const [, sign, size] = NUMBER.exec(digits.replace(',', '.')) ?? [];
  return size && !NO_WEIGHT.test(size.split('.')[0])
    ? {
        amount: sign === '-' ? 0 - Number(size) : Number(size),
        unit: unit ? UNITS[unit[0].toLowerCase()] : null,
        net,
      }
    : null;
}

const one = (scale: Shown | null, stable: boolean | null = null): Display => ({
  scales: [scale],
  stable,
});

const isNet = (tag: string): boolean => /^[nl]/i.test(tag);

function passesDigiStarCheck(text: string, check: string): boolean {
  let xor = 0;
  for (let index = 0; index < text.length; index++) {
    xor ^= text.charCodeAt(index);
  }
  return (xor & 63) + 64 === check.charCodeAt(0);
}

/** Motion puts a dash in place of the point, or else of the last digit, which is 0 on most steps. */
function readScoreboard([, text]: string[]): Display {
  const mended =
    text.length === 7
      ? text.replace(/(\d)-(\d)$/, '$1.$2')
      : text.replace(/^([ \d$-][ \d]*)-$/, (_, rest) => `${rest}0`);
  const fits = text.length === 6 || mended.includes('.');
  const scale = fits ? shown(mended.replace('$', ' '), null, null) : null;
  return {
    ...one(scale && {...scale, lostDigit: text.endsWith('-')}, mended === text),
    held: text[0] === '$',
  };
}

function readSeveralScales([, , text, check]: string[]): Display | null {
  const fields = text
    .split(',')
    .map(field => /^[ >]([ \d.+-]{6,8})(LB|KG) (..)$/.exec(field));
  return passesDigiStarCheck(text, check) && fields.every(Boolean)
    ? {
        scales: (fields as string[][]).map(([, digits, unit, tag]) =>
          /^(GR|NE|LU|[GNL]C)$/.test(tag)
            ? shown(digits, unit, isNet(tag))
            : null,
        ),
        stable: null,
      }
    : null;
}

const TOLEDO = /\x02()([ -\x7f])([ -\x7f])[ -\x7f]([ \d]{6})[ \d]{6}$/;

function readToledo(
  [, , a, b, digits]: string[],
  zerosSent: boolean,
): Display | null {
  const has = (bit: number): boolean => (b.charCodeAt(0) & (1 << bit)) !== 0;
  const point = (a.charCodeAt(0) & 7) - 2;
  if (zerosSent && point < 0 && !digits.endsWith('0')) {
    return null;
  }
  const decimals = zerosSent ? Math.max(0, point) : point;
  const scale = shown((has(1) ? '-' : '') + digits, has(4) ? 'k' : 'l', has(0));
  return one(
    scale && !has(2) ? {...scale, amount: scale.amount / 10 ** decimals} : null,
    !has(3),
  );
}

/** Where a stream fits two formats, the earlier one is taken. */
export const FORMATS: Format[] = [
  {
    name: 'Digi-Star scoreboard',
    pattern: /\x02([ \d$-][ \d.-]{5,6})$/,
    read: readScoreboard,
  },
  {
    name: 'Digi-Star 7',
    pattern:
      /^([ \d.-]{6,7}),(LB|KG),([A-Z][A-Z+ -]),[ \d]+,[ \w/-]+,[ \d:]+[AP]?$/,
    read: ([, digits, unit, tag]) =>
      one(/GR|NE|LU/.test(tag) ? shown(digits, unit, isNet(tag)) : null),
  },
  {
    name: 'Digi-Star serial gross',
    pattern: /\x02()(([ \d-]{6})(LB|KG) SG)\x03([@-\x7f])$/,
    read: ([, , text, digits, unit, check]) =>
      passesDigiStarCheck(text, check) ? one(shown(digits, unit, null)) : null,
  },
  {
    name: 'Digi-Star several scales',
    pattern: /\x02(([ >][ -~]{11,43}))\x03([@-\x7f])$/,
    read: readSeveralScales,
  },
  {
    name: 'Weigh-Tronix',
    pattern: /( ([GN])([ +-][ \d.]{6,7})) (lb|kg|g|t) ?$/i,
    read: ([, , tag, digits, unit]) => one(shown(digits, unit, isNet(tag))),
  },
  {
    name: 'Rice Lake',
    pattern: /\x02()([ +-][ \d.]{7})([LKGT])([GN])([ MIOZ])$/,
    read: ([, , digits, unit, tag, status]) =>
      one(
        /[IO]/.test(status) ? null : shown(digits, unit, isNet(tag)),
        status !== 'M',
      ),
  },
  {
    name: 'Cardinal',
    pattern: /^([ +-][ \d.]{6,7})([ moe]) (lb|kg| ?g ?| ?t ?) ([gn]) {2}$/i,
    endsWithEtx: true,
    read: ([, digits, status, unit, tag]) =>
      one(
        /[oe]/i.test(status) ? null : shown(digits, unit.trim(), isNet(tag)),
        status === ' ',
      ),
  },
  {
    name: 'Toledo continuous',
    pattern: TOLEDO,
    read: match => readToledo(match, true),
  },
  // Manuals differ on whether a display in tens sends its fixed last zero.
  {
    name: 'Toledo continuous, in tens',
    pattern: TOLEDO,
    read: match => readToledo(match, false),
  },
  {
    name: 'A&D style',
    pattern:
      /((ST|US|OL),(?:(GS|NT),?)?( *[+-]? *[\d.]*)),? *(lbs?|kg|g|t) *$/i,
    read: ([, , status, tag, digits, unit]) =>
      one(
        status === 'OL' ? null : shown(digits, unit, tag ? isNet(tag) : null),
        status === 'ST',
      ),
  },
  {
    name: 'SparkFun OpenScale',
    pattern: /^((?:\d+,)?(-?\d+(?:\.\d+)?|-?inf|nan|ovf)),(lbs|kg),[\w.,-]*$/,
    read: ([, , digits, unit]) => one(shown(digits, unit, null)),
  },
  {
    name: 'Number and unit',
    bare: true,
    pattern: /^\x02?( *[+-]? *\d+(?:\.\d*|,\d\d?)?) *(lbs?|kg|g|t) *$/i,
    read: ([, digits, unit]) => one(shown(digits, unit, null)),
  },
  {
    name: 'Ohaus style',
    bare: true,
    pattern: /^( *[+-]? *[\d.]+) +(lb|kg|g|t)(?: *(\?))? *(G|B|N|NET)? *$/i,
    read: ([, digits, unit, motion, tag = 'G']) =>
      one(shown(digits, unit, isNet(tag)), !motion),
  },
];
