import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { takingTurns } from '../../models/processes.ts';

/** Enough to keep the encoders busy. More only share the request thread, and hold up reads. */
const AT_ONCE = 2;
/** By then a question is waiting for a language model, which takes nothing from the others. */
const LONGEST_TURN_MS = 1_000;

const queue = new PQueue({ concurrency: AT_ONCE });
const waiting = new Map<string, number>();

function count(practiceId: string, change: number) {
  const now = (waiting.get(practiceId) ?? 0) + change;
  if (now === 0) waiting.delete(practiceId);
  else waiting.set(practiceId, now);
  return now;
}

/** Starts questions a few at a time, with practices taking turns. */
export const inTurn = <Result>(
  practiceId: string,
  answer: () => Promise<Result>,
) =>
  new Promise<Result>((resolve, reject) => {
    function turn() {
      count(practiceId, -1);
      return Promise.race([
        answer().then(resolve, reject),
        sleep(LONGEST_TURN_MS, undefined, { ref: false }),
      ]);
    }
    void queue.add(turn, { priority: takingTurns(count(practiceId, 1)) });
  });
