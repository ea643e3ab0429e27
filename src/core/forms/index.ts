export * from './entries';
export * from './inputs';
export * from './messageOf';
export * from './credentials';
