// A poll is `{ options, allowsMany }`. Its message's `votes` map member ids to the places of their choices.
import { toggled } from '../lists.js';

/** Each option as `{ text, memberIds }`, and how many people have voted. */
export function tally({ options }, votes) {
  const voterIds = Object.keys(votes).filter((id) => votes[id]?.length > 0);
  return {
    voterCount: voterIds.length,
    options: options.map((text, place) => ({
      text,
      memberIds: voterIds.filter((id) => votes[id].includes(place)),
    })),
  };
}

/** A member's choices once they have pressed an option. Pressing a chosen one takes it back. */
export const choicesAfter = ({ allowsMany }, choices, place) =>
  allowsMany || choices.includes(place) ? toggled(choices, place) : [place];
