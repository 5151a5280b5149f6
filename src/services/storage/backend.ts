export { asyncStorageBackend as backend } from './asyncStorageBackend';
