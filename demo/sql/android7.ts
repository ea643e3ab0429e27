import type {SqlValue} from '../../src/core/ports/storage';

const MAX_VARIABLES = 999;
const MAX_COMPOUND_TERMS = 500;
const LITERALS_AND_COMMENTS =
  /'(?:[^']|'')*'|"(?:[^"]|"")*"|--[^\n]*|\/\*[\s\S]*?\*\//g;
const NEWER_FUNCTIONS = `jsonb?(_\\w+)? iif if format concat concat_ws string_agg unixepoch timediff unhex
  octet_length sign ceil ceiling floor trunc sqrt pow power exp ln log log2 log10 mod pi a?(sin|cos|tan)h? atan2
  radians degrees pragma_\\w+`;

/** What SQLite has gained since 3.9. The engines here would run it, and an Android 7 phone would not. */
const NEWER_SYNTAX: [feature: string, pattern: RegExp][] = [
  ['UPSERT', /\bDO\s+(NOTHING|UPDATE)\b/i],
  ['RETURNING', /\bRETURNING\b/i],
  ['window functions', /\)\s*OVER\b/i],
  ['FILTER', /\)\s*FILTER\s*\(/i],
  ['TRUE and FALSE', /\b(TRUE|FALSE)\b/i],
  ['NULLS FIRST and LAST', /\bNULLS\s+(FIRST|LAST)\b/i],
  ['RIGHT and FULL joins', /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i],
  ['IS DISTINCT FROM', /\bIS\s+(NOT\s+)?DISTINCT\s+FROM\b/i],
  ['MATERIALIZED', /\bMATERIALIZED\b/i],
  ['JSON operators', /->/],
  ['STRICT tables', /\)[\w\s,]*\bSTRICT\b/i],
  ['generated columns', /\bGENERATED\s+ALWAYS\b/i],
  [
    'dropping or renaming a column',
    /\bALTER\s+TABLE\s+\S+\s+(DROP\b|RENAME\s+(?!TO\b))/i,
  ],
  ['VACUUM INTO', /\bVACUUM\s+INTO\b/i],
  [
    'row values',
    /(\b(WHERE|AND|OR|NOT|ON|SET|WHEN|HAVING|SELECT)|[(,])\s*\([^()]*,[^()]*\)\s*([<>=!]|(NOT\s+)?(IN|IS|BETWEEN)\b)/i,
  ],
  [
    'newer functions',
    new RegExp(`\\b(${NEWER_FUNCTIONS.split(/\s+/).join('|')})\\s*\\(`, 'i'),
  ],
];

/** The same, but seen only outside every bracket, where a subquery cannot be mistaken for it. */
const NEWER_OUTER_SYNTAX: typeof NEWER_SYNTAX = [
  ['UPDATE FROM', /^\s*UPDATE\b[\s\S]*\bFROM\b/i],
  ['several statements in one', /;\s*(?!END\b)\S/i],
];

function withoutBrackets(code: string): string {
  const flatter = code.replace(/\([^()]*\)/g, ' ');
  return flatter === code ? code : withoutBrackets(flatter);
}

function countVariables(code: string): number {
  return [...code.matchAll(/\?(\d*)/g)].reduce(
    (count, [, number]) =>
      number ? Math.max(count, Number(number)) : count + 1,
    0,
  );
}

export type Binder = (params: SqlValue[]) => SqlValue[];

/** Throws for SQL that Android 7 would refuse. Otherwise gives what turns parameters into those that it would bind. */
export function checkForAndroid7(sql: string): Binder {
  const code = sql.replace(LITERALS_AND_COMMENTS, ' _ ');
  const outer = withoutBrackets(code);
  const variables = countVariables(code);
  const terms = outer.split(/\b(?:UNION|INTERSECT|EXCEPT)\b/i).length;
  const [refused] =
    NEWER_SYNTAX.find(([, pattern]) => pattern.test(code)) ??
    NEWER_OUTER_SYNTAX.find(([, pattern]) => pattern.test(outer)) ??
    (variables > MAX_VARIABLES ? [`over ${MAX_VARIABLES} variables`] : null) ??
    (terms > MAX_COMPOUND_TERMS ? [`over ${MAX_COMPOUND_TERMS} terms`] : []);
  if (refused) {
    throw new Error(`Android 7's SQLite does not take ${refused}: ${sql}`);
  }

  const bindsByType = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  return params => {
    if (params.length !== variables) {
      throw new Error(
        `Got ${params.length} parameters for ${variables} variables: ${sql}`,
      );
    }
    return params.map(value =>
      bindsByType ? (value ?? null) : String(value ?? ''),
    );
  };
}
