import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { DefaultEventsMap, Socket } from 'socket.io';
import { z } from 'zod';

import type { ServerContext } from '../../../context';
import { parseInput } from '../../../http/api-error';
import { convertToApiError } from '../../../http/handle-error';
import { authenticateAccessToken } from '../../accounts/sessions';
import { createRefusal } from '../errors';
import type { ServerToClientEvents } from '../socket-events';

/** Several resends of the longest turn at the highest sample rate. */
const MAX_BYTES_PER_MINUTE = 64 * 1024 * 1024;
/** Every event counts as at least this many bytes, which also limits the number of events. */
const MIN_EVENT_BYTES = 4096;
const SECONDS_PER_MINUTE = 60;

export interface SocketData {
  userId: string;
  accessToken: string;
}

export type ConversationSocket = Socket<
  DefaultEventsMap,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type Acknowledge<Result> = (result: Result) => void;
type EventHandler<Request, Result> = (
  request: Request,
  acknowledge: Acknowledge<Result>,
) => Promise<void>;

const turnEventSchema = z.object({ turnId: z.uuid() });

/** Limits, validates and queues the events of one socket, and reports every failure to the client. */
export class EventDispatcher {
  private readonly byteLimiter = new RateLimiterMemory({
    points: MAX_BYTES_PER_MINUTE,
    duration: SECONDS_PER_MINUTE,
  });
  private queue = Promise.resolve();

  constructor(
    private readonly context: ServerContext,
    private readonly socket: ConversationSocket,
  ) {}

  /**
   * A failure before `handleEvent` acknowledges is the acknowledgement. A later one, or one of an
   * event with no callback, is an `error` event. Audio skips the token check, which reads the
   * database; `turn:end` makes it before the audio becomes a turn.
   */
  addHandler<Request, Result>(
    eventName: string,
    schema: z.ZodType<Request>,
    handleEvent: EventHandler<Request, Result>,
    { shouldCheckToken = true } = {},
  ): void {
    this.socket.on(eventName, (...eventArguments: unknown[]) => {
      const [payload] = eventArguments;
      const lastArgument = eventArguments.at(-1);
      let callback = typeof lastArgument === 'function' ? lastArgument : null;
      const acknowledge = (result: unknown): void => {
        callback?.(result);
        callback = null;
      };

      this.context.backgroundTasks.startTask(eventName, async () => {
        try {
          await this.consumeBytes(payload);
          const request = parseInput(schema, payload, 'payload');
          await this.enqueueTask(async () => {
            if (shouldCheckToken) {
              await authenticateAccessToken(this.context, this.socket.data.accessToken);
            }
            await handleEvent(request, acknowledge);
          });
        } catch (error) {
          this.reportFailure(error, payload, callback && acknowledge);
        }
      });
    });
  }

  /** Runs `task` after the earlier ones. It is dropped if the socket closes first: the client resends. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.queue.then(() => (this.socket.connected ? task() : undefined));
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async consumeBytes(payload: unknown): Promise<void> {
    const pcmData = payload instanceof Object && 'pcmData' in payload ? payload.pcmData : null;
    const byteCount = Math.max(MIN_EVENT_BYTES, pcmData instanceof Uint8Array ? pcmData.length : 0);
    await this.byteLimiter.consume(this.socket.id, byteCount).catch(() => {
      throw createRefusal('rateLimited');
    });
  }

  private reportFailure(
    failure: unknown,
    payload: unknown,
    acknowledge: Acknowledge<unknown> | null,
  ): void {
    const { status, code, message } = convertToApiError(failure, this.context.logger);
    const error = { code, message, turnId: turnEventSchema.safeParse(payload).data?.turnId };
    if (acknowledge) {
      acknowledge({ error });
    } else {
      this.socket.emit('error', error);
    }
    if (status === 401) {
      this.socket.disconnect(true);
    }
  }
}
