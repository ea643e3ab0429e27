export * from './entries';
export * from './inputs';
export * from './messageOf';
