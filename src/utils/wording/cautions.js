import { isKnockNearRoomEcho } from '../acoustics/wallClass';
import { describeScoreRange } from './diagnosis';

/** Returns the `{ id, title, message }` of each reason to doubt the result of `diagnosis`. */
export function getCautions(diagnosis) {
  const scoreRangeText = describeScoreRange(diagnosis);
  return [
    scoreRangeText && {
      id: 'scoreRange',
      title: 'This score is incomplete.',
      message: scoreRangeText,
    },
    isKnockNearRoomEcho(diagnosis) && {
      id: 'roomEcho',
      title: 'The wall may be better than it sounded.',
      message:
        'The knock faded as slowly as the room’s own echo. Try again with the phone almost touching the wall.',
    },
  ].filter(Boolean);
}
