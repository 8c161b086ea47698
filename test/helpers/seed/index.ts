// Seeds and getters take and return the domain types, whose timestamps are epoch milliseconds.
export * from '../addresses';
export * from './billing';
export * from './booking';
export * from './copies';
export * from './getters';
export * from './notifications';
export * from './users';
export {generateDocumentId, updateDocument} from './documents';
