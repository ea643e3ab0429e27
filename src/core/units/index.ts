export * from './bushels';
export * from './convert';
export * from './dates';
export * from './format';
export * from './parse';
