import { create } from 'zustand';
import type { Catalogue, Source, Topic } from '@domain/news/catalogue';
import type { ClusterArticle } from '@domain/news/cluster';
import { watchCatalogue } from '@/services/newsDocuments';

interface CatalogueState {
  /** Undefined until the device or the server has answered; null if no team is loaded. */
  catalogue: Catalogue | null | undefined;
  sources: ReadonlyMap<string, Source>;
  topics: ReadonlyMap<string, Topic>;
}

type Attributed = Pick<ClusterArticle, 'sourceId' | 'url'>;

export const useCatalogueStore = create<CatalogueState>(() => ({
  catalogue: undefined,
  sources: new Map(),
  topics: new Map(),
}));

function byId<T extends { id: string }>(items: readonly T[] = []): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

export function startCatalogue(): void {
  watchCatalogue((next) => {
    const catalogue = next ?? useCatalogueStore.getState().catalogue ?? null;
    useCatalogueStore.setState({
      catalogue,
      sources: byId(catalogue?.sources),
      topics: byId(catalogue?.topics),
    });
  });
}

/** A source that has left the team file is named by its article's site. */
function sourceNameOf({ sourceId, url }: Attributed): string {
  const source = useCatalogueStore.getState().sources.get(sourceId);
  return source?.name ?? /\/\/(?:www\.)?([^/:?#]+)/.exec(url)?.[1] ?? sourceId;
}

export function useSourceName(article: Attributed): string {
  return useCatalogueStore(() => sourceNameOf(article));
}
