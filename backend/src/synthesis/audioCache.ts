import { randomUUID } from 'node:crypto';

import { LRUCache } from 'lru-cache';

export const AUDIO_TTL_MS = 10 * 60_000;
export const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export interface AudioCache {
  /** Returns the random ID of the audio. If `synthesis` rejects, the ID becomes unknown. */
  addAudio: (synthesis: Promise<Buffer>) => string;
  /** Waits for a synthesis in progress and rejects if it fails. Resolves to undefined for an unknown ID. */
  getAudio: (id: string) => Promise<Buffer | undefined>;
}

export function createAudioCache(): AudioCache {
  const pendingAudio = new Map<string, Promise<Buffer>>();
  const completedAudio = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (audio) => audio.length,
    ttl: AUDIO_TTL_MS,
    ttlAutopurge: true,
  });

  return {
    addAudio(synthesis) {
      const id = randomUUID();
      const removePendingAudio = () => pendingAudio.delete(id);
      pendingAudio.set(id, synthesis);
      synthesis.then((audio) => completedAudio.set(id, audio)).then(removePendingAudio, removePendingAudio);
      return id;
    },
    async getAudio(id) {
      return completedAudio.get(id) ?? pendingAudio.get(id);
    },
  };
}
