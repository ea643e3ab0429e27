import {parseSync, traverse, type NodePath} from '@babel/core';

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const MISSING_STATICS = [
  'Array.fromAsync',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
];
/** The second is date-fns's, and rests on Intl.RelativeTimeFormat. */
const MISSING_METHODS = ['toSorted', 'intlFormatDistance'];
const GLOBAL_OBJECT = /^(global|globalThis|self|window)$/;
const MENTIONS_ONE = new RegExp(
  [...MISSING_GLOBALS, ...MISSING_STATICS, ...MISSING_METHODS]
    .map(name => name.split('.').pop())
    .join('|'),
);
const START_OF_MODULE = /^(?=__d\(function)/m;

interface Use {
  name: string;
  line: number;
  column: number;
  /** It is the operand of `typeof`, so the code around it copes with its absence. */
  probe: boolean;
}

/** Where code uses a built-in that Node has and Hermes lacks, which no test under Node would notice. */
export function findMissingBuiltIns(bundle: string): Use[] {
  // Parsing is slow, so a module that names none of them is blanked, which keeps the line numbers.
  const code = bundle
    .split(START_OF_MODULE)
    .map(part => (MENTIONS_ONE.test(part) ? part : part.replace(/.+/g, '')))
    .join('');
  const uses: Use[] = [];
  const note = (name: string, {node, parentPath}: NodePath): void => {
    const {line, column} = node.loc!.start;
    uses.push({
      name,
      line,
      column,
      probe: !!parentPath?.isUnaryExpression({operator: 'typeof'}),
    });
  };
  traverse(
    parseSync(code, {configFile: false, babelrc: false, sourceType: 'script'})!,
    {
      Identifier(path) {
        const {name} = path.node;
        if (
          MISSING_GLOBALS.includes(name) &&
          !path.scope.hasBinding(name, true) &&
          path.isReferenced()
        ) {
          note(name, path);
        }
      },
      MemberExpression(path) {
        if (path.key === 'left' && path.parentPath.isAssignmentExpression()) {
          return;
        }
        const {object, property, computed} = path.node;
        const owner = object.type === 'Identifier' ? object.name : '';
        const name =
          property.type === 'Identifier' && !computed ? property.name : '';
        if (MISSING_STATICS.includes(`${owner}.${name}`)) {
          note(`${owner}.${name}`, path);
        } else if (
          (GLOBAL_OBJECT.test(owner)
            ? MISSING_GLOBALS
            : MISSING_METHODS
          ).includes(name)
        ) {
          note(name, path);
        }
      },
    },
  );
  return uses;
}
