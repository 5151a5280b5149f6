import { appServices } from '@/platform/appServices';

/** `refused`: YouTube won't play it here. `unreachable`: the player itself did not load. */
export type PlayerFailure = 'refused' | 'unreachable';

export interface EmbeddedPlayerProps {
  videoId: string;
  onFailure: (failure: PlayerFailure) => void;
}

/** The script of YouTube's IFrame Player API. */
export function playerScriptUrl(): string {
  return `${appServices().videoPlayerOrigin}/iframe_api`;
}

export function playerOptions(videoId: string): object {
  return {
    videoId,
    // Videos made for children must play without tracking, so every video does.
    host: 'https://www.youtube-nocookie.com',
    width: '100%',
    height: '100%',
    playerVars: { autoplay: 1, playsinline: 1, rel: 0 },
  };
}
