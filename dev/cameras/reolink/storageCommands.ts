import * as z from 'zod';
import { ApiError } from './apiError';
import { channelSchema } from './cameraCommands';
import { ACKNOWLEDGEMENT, type CommandHandlers, type Hub } from './hub';
import type { HubState, SimulatedClip } from './hubState';
import { formatHubDate, formatHubTime, getHubTime, hubTimeSchema, isSummerTime } from './hubTime';

const CARD = { number: 0, storageType: 2, capacity: 60_906, size: 52_310 };
const CARD_FLAGS = {
  ok: { mount: 1, format: 1 },
  formatting: { mount: 0, format: 0 },
  error: { mount: 1, format: 0 },
};

const formatSchema = z.object({ HddInfo: z.object({ id: z.tuple([z.literal(CARD.number)]) }) });
const searchSchema = z.object({
  Search: channelSchema.extend({
    onlyStatus: z.literal(0),
    streamType: z.string(),
    StartTime: hubTimeSchema,
    EndTime: hubTimeSchema,
  }),
});

function describeFile({ startMs, durationSec }: SimulatedClip) {
  const start = getHubTime(startMs);
  const end = getHubTime(startMs + durationSec * 1000);
  const date = `${isSummerTime(startMs) ? 'DST' : ''}${formatHubDate(start)}`;
  return {
    name: `Mp4Record/RecM01_${date}_${formatHubTime(start)}_${formatHubTime(end)}.mp4`,
    type: 'main',
    StartTime: start,
    EndTime: end,
  };
}

function listReadableClips(state: HubState) {
  return state.sdStatus === 'ok' ? state.clips : [];
}

export async function renderClipFile({ state, scene }: Hub, fileName: string): Promise<Buffer> {
  const clip = listReadableClips(state).find((entry) => describeFile(entry).name === fileName);
  if (!clip) throw new ApiError('the video file does not exist');
  // Imported on demand, so that a test with no download never loads the canvas library.
  const { renderSceneClip } = await import('../scene');
  return renderSceneClip({ scene, ...clip });
}

export function createStorageCommands({ state, clock }: Hub): CommandHandlers {
  return {
    GetHddInfo: () => ({
      HddInfo: state.sdStatus === 'none' ? [] : [{ ...CARD, ...CARD_FLAGS[state.sdStatus] }],
    }),
    Format(param) {
      formatSchema.parse(param);
      if (state.sdStatus === 'none') throw new ApiError('param error');
      if (state.sdStatus === 'formatting') throw new ApiError('busy');
      state.sdStatus = 'formatting';
      state.clips = [];
      clock.setTimeout(() => {
        if (state.sdStatus === 'formatting') state.sdStatus = state.formatFails ? 'error' : 'ok';
      }, state.formatDurationMs);
      return ACKNOWLEDGEMENT;
    },
    Search(param) {
      const { StartTime: from, EndTime: to } = searchSchema.parse(param).Search;
      if (formatHubDate(from) !== formatHubDate(to)) throw new ApiError('param error');
      const files = listReadableClips(state)
        .map(describeFile)
        .filter(
          ({ StartTime: start }) =>
            formatHubDate(start) === formatHubDate(from) &&
            formatHubTime(start) >= formatHubTime(from) &&
            formatHubTime(start) <= formatHubTime(to),
        );
      return { SearchResult: { channel: 0, ...(files.length > 0 && { File: files }) } };
    },
  };
}
