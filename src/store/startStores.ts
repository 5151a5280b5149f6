import { startCatalogue } from './catalogueStore';
import { startConnection } from './connectionStore';
import { startSession } from './sessionStore';

export function startStores(): void {
  startConnection();
  startCatalogue();
  startSession();
}
