export * from './conversions';
export * from './format';
export * from './parse';
export * from './schemas';
