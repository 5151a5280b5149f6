import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { playerOptions, playerScriptUrl, type EmbeddedPlayerProps } from './playerSetup';

interface Player {
  destroy(): void;
}

interface PlayerApi {
  Player: new (target: HTMLElement, options: object) => Player;
}

declare const YT: PlayerApi;

let loading: Promise<PlayerApi> | undefined;

function loadPlayerApi(): Promise<PlayerApi> {
  loading ??= new Promise((resolve, reject) => {
    Object.assign(window, { onYouTubeIframeAPIReady: () => resolve(YT) });
    const script = Object.assign(document.createElement('script'), { src: playerScriptUrl() });
    script.onerror = () => {
      loading = undefined;
      script.remove();
      reject(new Error('The player’s script did not load.'));
    };
    document.head.append(script);
  });
  return loading;
}

export function EmbeddedPlayer({ videoId, onFailure }: EmbeddedPlayerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    let player: Player | undefined;
    let shown = true;
    loadPlayerApi()
      .then((api) => {
        if (!shown || !frame.current) return;
        // The player replaces the element that it is given, so that must not be one of React's.
        const target = frame.current.appendChild(document.createElement('div'));
        const events = { onError: () => fail('refused') };
        player = new api.Player(target, { ...playerOptions(videoId), events });
      })
      .catch(() => shown && fail('unreachable'));
    return () => {
      shown = false;
      player?.destroy();
    };
  }, [videoId]);

  return <div ref={frame} style={frameStyle} />;
}

const frameStyle = { position: 'absolute', inset: 0 } as const;
