import { useEffect, useState } from 'react';
import { create } from 'zustand';
import type { Cluster } from '@domain/news/cluster';
import { watchCluster } from '@/services/newsDocuments';

interface ClusterState {
  /** The latest copy of every cluster seen, so that all lists show the same counts. */
  clusters: ReadonlyMap<string, Cluster>;
}

export const useClusterStore = create<ClusterState>(() => ({ clusters: new Map() }));

const entriesOf = (clusters: readonly Cluster[]): [string, Cluster][] =>
  clusters.map((cluster) => [cluster.id, cluster]);

export function rememberClusters(fresh: readonly Cluster[]): void {
  useClusterStore.setState(({ clusters }) => ({
    clusters: new Map([...clusters, ...entriesOf(fresh)]),
  }));
}

/** Adds copies that may be old, without replacing any that are known. */
export function recallClusters(copies: readonly Cluster[]): void {
  useClusterStore.setState(({ clusters }) => ({
    clusters: new Map([...entriesOf(copies), ...clusters]),
  }));
}

interface LiveCluster {
  cluster: Cluster | undefined;
  /** The server has no such cluster. */
  missing: boolean;
}

/** One cluster, kept current while `active`. */
export function useLiveCluster(id: string, active: boolean = true): LiveCluster {
  const [missingId, setMissingId] = useState<string>();
  useEffect(() => {
    if (!active) return;
    return watchCluster(id, (cluster) =>
      cluster ? rememberClusters([cluster]) : setMissingId(id),
    );
  }, [id, active]);
  const cluster = useClusterStore(({ clusters }) => clusters.get(id));
  return { cluster, missing: !cluster && missingId === id };
}
