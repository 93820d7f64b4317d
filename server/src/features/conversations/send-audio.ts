import type { Request, Response } from 'express';

const UNSATISFIABLE_RANGE = -1;

/** Sends `mp3Data` with the length and byte-range support that the iOS player requires. */
export function sendAudio(request: Request, response: Response, mp3Data: Buffer): void {
  const ranges = request.range(mp3Data.length, { combine: true });
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  response.type('audio/mpeg').set('Accept-Ranges', 'bytes');

  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${mp3Data.length}`).end();
  } else if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${mp3Data.length}`);
    response.send(mp3Data.subarray(range.start, range.end + 1));
  } else {
    response.send(mp3Data);
  }
}
