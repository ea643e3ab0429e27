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

/** The named groups of a pattern. */
type Parts = Partial<Record<string, string>>;

export interface Format {
  name: string;
  /**
   * Matches a line less its last byte, and names its `digits` and any `unit`, net or gross `tag`, `status`, and `check` of
   * the `checked` text. A padded stream must keep `lead`, the line up to the end of the weight, to one width.
   */
  pattern: RegExp;
  /** Lines end with ETX, not with CR or LF. */
  endsWithEtx?: true;
  /** It also fits the weights on a printed ticket, so only an unbroken run of lines proves it. */
  bare?: true;
  /** For a format that the names above cannot describe. Null for a line that proves to be damaged. */
  read?(parts: Parts): Display | null;
}

const NUMBER = /^ *([+-]?) *(\d+\.?\d*|\.\d+)$/;
/** An indicator fills its display with eights as it starts, and with nines for a fault. */
const NO_WEIGHT = /^\d*(8{6}|9{6})/;
const UNITS: Record<string, IndicatorUnit> = {l: 'lb', k: 'kg', g: 'g', t: 't'};
/** Any other tag is a menu or an error. */
const TAGS = {net: /^(N[ETC]?|NET|L[UC])$/i, gross: /^(G[RSC]?|B|)$/i};
/** Motion, or US for unstable; and invalid, out of range, or an error. */
const STATUS = {moving: /[MU?]/i, fault: /[IOE]/i};

function shown({digits = '', unit, tag, status = ''}: Parts): Shown | null {
  const [, sign, size] = NUMBER.exec(digits.replace(',', '.')) ?? [];
  const net = tag === undefined ? null : TAGS.net.test(tag);
  const fault =
    STATUS.fault.test(status) || (tag && !net && !TAGS.gross.test(tag));
  return size && !fault && !NO_WEIGHT.test(size)
    ? {
        amount: sign === '-' ? 0 - Number(size) : Number(size),
        unit: unit ? UNITS[unit[0].toLowerCase()] : null,
        net,
      }
    : null;
}

/** What a line that fits the format's pattern shows. Null if it fails Digi-Star's check. */
export function displayOf(format: Format, parts: Parts): Display | null {
  const {checked = '', check, status} = parts;
  let xor = 0;
  for (let index = 0; index < checked.length; index++) {
    xor ^= checked.charCodeAt(index);
  }
  if (check && (xor & 63) + 64 !== check.charCodeAt(0)) {
    return null;
  }
  const stable = status === undefined ? null : !STATUS.moving.test(status);
  return format.read ? format.read(parts) : {scales: [shown(parts)], stable};
}

/** Motion puts a dash in place of the point, or else of the last digit, which is 0 on most steps. */
function readScoreboard({lead = ''}: Parts): Display {
  const mended =
    lead.length === 7
      ? lead.replace(/(\d)-(\d)$/, '$1.$2')
      : lead.replace(/^([ \d$-][ \d]*)-$/, (_, rest) => `${rest}0`);
  const fits = lead.length === 6 || mended.includes('.');
  const scale = fits ? shown({digits: mended.replace('$', ' ')}) : null;
  const scales = [scale && {...scale, lostDigit: lead.endsWith('-')}];
  return {scales, stable: mended === lead, held: lead[0] === '$'};
}

function readSeveralScales({checked = ''}: Parts): Display | null {
  const fields = checked
    .split(',')
    .map(field => /^[ >]([ \d.+-]{6,8})(LB|KG) (..)$/.exec(field));
  if (!fields.every(field => field !== null)) {
    return null;
  }
  const scales = fields.map(([, digits, unit, tag]) =>
    shown({digits, unit, tag}),
  );
  return {scales, stable: null};
}

const TOLEDO =
  /\x02(?<a>[ -\x7f])(?<b>[ -\x7f])[ -\x7f](?<size>[ \d]{6})[ \d]{6}$/;

function readToledo(
  {a = '', b = '', size = ''}: Parts,
  zerosSent = true,
): Display | null {
  const has = (bit: number): boolean => (b.charCodeAt(0) & (1 << bit)) !== 0;
  const point = (a.charCodeAt(0) & 7) - 2;
  const decimals = zerosSent ? Math.max(0, point) : point;
  const [tag, unit] = [has(0) ? 'N' : 'G', has(4) ? 'kg' : 'lb'];
  const scale = has(2)
    ? null
    : shown({digits: (has(1) ? '-' : '') + size, unit, tag});
  const scales = [scale && {...scale, amount: scale.amount / 10 ** decimals}];
  const lacksZero = zerosSent && point < 0 && !size.endsWith('0');
  return lacksZero ? null : {scales, stable: !has(3)};
}

/** Where a stream fits two formats, the earlier one is taken. */
export const FORMATS: Format[] = [
  {
    name: 'Digi-Star scoreboard',
    pattern: /\x02(?<lead>[ \d$-][ \d.-]{5,6})$/,
    read: readScoreboard,
  },
  {
    name: 'Digi-Star 7',
    pattern:
      /^(?<lead>(?<digits>[ \d.-]{6,7})),(?<unit>LB|KG),(?<tag>[A-Z][A-Z+ -]),[ \d]+,[ \w/-]+,[ \d:]+[AP]?$/,
  },
  {
    name: 'Digi-Star serial gross',
    pattern:
      /\x02(?<checked>(?<digits>[ \d-]{6})(?<unit>LB|KG) SG)\x03(?<check>[@-\x7f])$/,
  },
  {
    name: 'Digi-Star several scales',
    pattern: /\x02(?<lead>(?<checked>[ >][ -~]{11,43}))\x03(?<check>[@-\x7f])$/,
    read: readSeveralScales,
  },
  {
    name: 'Weigh-Tronix',
    pattern:
      /(?<lead> (?<tag>[GN])(?<digits>[ +-][ \d.]{6,7})) (?<unit>lb|kg|g|t) ?$/i,
  },
  {
    name: 'Rice Lake',
    pattern:
      /\x02(?<digits>[ +-][ \d.]{7})(?<unit>[LKGT])(?<tag>[GN])(?<status>[ MIOZ])$/,
  },
  {
    name: 'Cardinal',
    pattern:
      /^(?<lead>(?<digits>[ +-][ \d.]{6,7}))(?<status>[ moe]) (?: (?=[gt]))?(?<unit>lb|kg|[gt] ?) (?<tag>[gn]) {2}$/i,
    endsWithEtx: true,
  },
  {name: 'Toledo continuous', pattern: TOLEDO, read: readToledo},
  // Manuals differ on whether a display in tens sends its fixed last zero.
  {
    name: 'Toledo continuous, in tens',
    pattern: TOLEDO,
    read: parts => readToledo(parts, false),
  },
  {
    name: 'A&D style',
    pattern:
      /(?<lead>(?<status>ST|US|OL),(?:(?<tag>GS|NT),?)?(?<digits> *[+-]? *[\d.]*)),? *(?<unit>lbs?|kg|g|t) *$/i,
  },
  {
    name: 'SparkFun OpenScale',
    pattern:
      /^(?<lead>(?:\d+,)?(?<digits>-?\d+(?:\.\d+)?|-?inf|nan|ovf)),(?<unit>lbs|kg),[\w.,-]*$/,
  },
  {
    name: 'Number and unit',
    bare: true,
    pattern:
      /^\x02?(?<lead>(?<digits> *[+-]? *\d+(?:\.\d*|,\d\d?)?)) *(?<unit>lbs?|kg|g|t) *$/i,
  },
  {
    name: 'Ohaus style',
    bare: true,
    pattern:
      /^(?<lead>(?<digits> *[+-]? *[\d.]+)) +(?<unit>lb|kg|g|t)(?<status> *\?|) *(?<tag>G|B|N|NET|) *$/i,
  },
];
