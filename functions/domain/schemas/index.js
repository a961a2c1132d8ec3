export * from './fieldSchemas.js';
export * from './parseParams.js';
