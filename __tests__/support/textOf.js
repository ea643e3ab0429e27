/** What an element reads as, however its text is nested. */
export const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
