import { standInUrl } from './standInUrl';

/** False in a `--team` run, where a stand-in has nothing to say and the real settings apply. */
export async function standInServes(feature: 'scores' | 'videos'): Promise<boolean> {
  const response = await fetch(standInUrl(`/${feature}/serving`), {
    headers: { connection: 'close' },
  });
  return (await response.json()) === true;
}
