export * from './conversions';
export * from './dates';
export * from './format';
export * from './parse';
export * from './schemas';
