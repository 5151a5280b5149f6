import { backend } from './backend';
import { LineStorage } from './LineStorage';

export const deviceStorage = new LineStorage(backend);
