export * from './reportSchemas.js';
