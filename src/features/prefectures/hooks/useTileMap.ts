import { type ComponentType, useEffect, useState } from 'react';

import { type BaseMapProps, useDependencies } from '@/lib/dependencies';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

/** The native map has no error event, so a refused key or a dead connection appears as a timeout. */
const TILE_TIMEOUT_MS = 10_000;

interface TileMapState {
  /** Null when tiles cannot be shown; the caller then draws the bundled outline. */
  TileMap: ComponentType<BaseMapProps> | null;
  hasTimedOut: boolean;
  handleTilesLoaded: () => void;
  retryTiles: () => void;
}

export function useTileMap(): TileMapState {
  const { BaseMap } = useDependencies();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const isLoading = BaseMap !== null && status === 'loading' && !isOffline;

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return {
    // A map that has loaded stays mounted offline, with its camera and its cached tiles.
    TileMap: isLoading || status === 'loaded' ? BaseMap : null,
    hasTimedOut: status === 'timedOut',
    handleTilesLoaded: () => setStatus('loaded'),
    retryTiles: () => setStatus('loading'),
  };
}
