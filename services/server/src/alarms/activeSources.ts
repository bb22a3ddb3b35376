/** The camera chooses its source ids, so their number needs a limit. */
const MAX_SOURCE_COUNT = 64;

/** The time of each active source's last report, oldest first. */
export type ActiveSources = Map<string, number>;

/** Past the limit, it evicts the source that has been silent for longest. */
export function recordActiveSource(sources: ActiveSources, sourceId: string, nowMs: number): void {
  sources.delete(sourceId);
  sources.set(sourceId, nowMs);
  for (const oldId of [...sources.keys()].slice(0, -MAX_SOURCE_COUNT)) sources.delete(oldId);
}
