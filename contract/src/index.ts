export * from './endpoints';
export * from './errors';
export * from './languages';
export * from './limits';
