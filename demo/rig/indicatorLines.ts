/* eslint-disable no-bitwise -- wire formats */

/** What the display shows: a whole number for each scale. */
export interface Showing {
  amounts: number[];
  unit: 'lb' | 'kg';
  net: boolean;
  moving: boolean;
}

const right = (amount: number, width: number, pad = ' '): string =>
  String(amount).padStart(width, pad);

const signed = (amount: number, width: number, plus = ' ', pad = ' '): string =>
  (amount < 0 ? '-' : plus) + right(Math.abs(amount), width, pad);

function checked(text: string): string {
  const xor = [...text].reduce((sum, each) => sum ^ each.charCodeAt(0), 0);
  return `\x02${text}\x03${String.fromCharCode((xor & 63) + 64)}\r`;
}

/** One line in each format that the app reads, written from the makers' manuals. */
export const LINES = {
  'Digi-Star scoreboard': ({amounts: [amount]}) => `\x02${signed(amount, 5)}\r`,
  'Digi-Star 7': ({amounts: [amount], unit, net}) =>
    `${right(amount, 6)},${unit.toUpperCase()},${net ? 'NE' : 'GR'},  42,20AP26, 9:05:00\r\n`,
  'Digi-Star serial gross': ({amounts: [amount], unit}) =>
    checked(`${right(amount, 6)}${unit.toUpperCase()} SG`),
  'Digi-Star several scales': ({amounts, unit, net}) =>
    checked(
      amounts
        .map(
          (amount, at) =>
            `${at ? ' ' : '>'}${right(amount, 7)}${unit.toUpperCase()} ${net ? 'NE' : 'GR'}`,
        )
        .join(),
    ),
  'Weigh-Tronix': ({amounts: [amount], unit, net}) =>
    ` ${net ? 'N' : 'G'}${signed(amount, 6)} ${unit}\r\n`,
  'Rice Lake': ({amounts: [amount], unit, net, moving}) =>
    `\x02${signed(amount, 7)}${unit[0].toUpperCase()}${net ? 'N' : 'G'}${moving ? 'M' : ' '}\r\n`,
  Cardinal: ({amounts: [amount], unit, net, moving}) =>
    `\r${signed(amount, 6, '+', '0')}${moving ? 'm' : ' '} ${unit} ${net ? 'n' : 'g'}  \x03`,
  'Toledo continuous': ({amounts: [amount], unit, net, moving}) => {
    const bits = [net, amount < 0, false, moving, unit === 'kg', true];
    const b = bits.reduce((sum, on, bit) => sum | (Number(on) << bit), 0);
    return `\x02*${String.fromCharCode(b)} ${right(Math.abs(amount), 6, '0')}000000\r`;
  },
  'A&D style': ({amounts: [amount], unit, net, moving}) =>
    `${moving ? 'US' : 'ST'},${net ? 'NT' : 'GS'},${signed(amount, 7, '+')}${unit}\r\n`,
  'Ohaus style': ({amounts: [amount], unit, net, moving}) =>
    `${right(amount, 8)} ${unit}   ${moving ? '?' : ' '}${net ? 'N' : 'G'}\r\n`,
  'SparkFun OpenScale': ({amounts: [amount], unit}) =>
    `52140,${amount}.00,${unit === 'lb' ? 'lbs' : 'kg'},21.50,\r\n`,
  'Number and unit': ({amounts: [amount], unit}) => `${amount} ${unit}\r\n`,
} satisfies Record<string, (showing: Showing) => string>;
