export * from './DomainError.js';
export * from './limits.js';
export * from './accounts/index.js';
export * from './competition/index.js';
export * from './match/index.js';
export * from './schemas/index.js';
export * from './teams/index.js';
export * from './tournaments/index.js';
